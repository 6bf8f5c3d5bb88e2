/** What is drawn, coarsest level first. An area is [west, south, east, north] in degrees. */
export const LEVELS = [
  {minZoom: 1, maxZoom: 4, areas: [[-179.9, 1, -45.1, 74]]},
  {
    minZoom: 5,
    maxZoom: 7,
    areas: [
      [-125, 24.6, -66.5, 50.5], // The 48 states and the Canadian border cities
      [-154, 58.9, -144, 65.7], // Anchorage to Fairbanks
      [-160.2, 19, -154.8, 22.3], // Hawaii
      [-67.4, 17.6, -64.8, 18.7], // Puerto Rico
    ],
  },
  {
    minZoom: 8,
    maxZoom: 10,
    areas: [
      [-94.2, 44.3, -92.4, 45.6], // Minneapolis–St. Paul
      [-88.8, 41.25, -87, 42.5], // Chicago
      [-72, 41.8, -70.4, 42.9], // Boston
    ],
  },
];

export const ATTRIBUTION = 'Natural Earth · US Census · GeoNames (CC BY)';
