import {useEffect, useEffectEvent, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/Text';
import type {Pin} from '../../../device/map-pin';
import {contains, TILES} from '../../../device/map-tiles';
import {MapView} from '../../../device/map-view';
import type {StoreOffer} from '../../../services/store-offers';
import {frameAround, spreadOut} from '../framing';
import type {Origin} from '../use-origin';

const SHARE_OF_SCREEN = 0.24;
const MIN_HEIGHT = 160;
export const STORES_IN_FRAME = 4;
/** Farther stores than this, or than the nearest, do not stretch the first view. */
const NEARBY_MILES = 30;
/** No store has the empty id. */
const ORIGIN_ID = '';

interface Props {
  origin: Origin;
  /** Nearest first. */
  offers: StoreOffer[];
  selected: StoreOffer | undefined;
  onSelect: (id: string) => void;
}

function pinOf({id, name, lat, lng, lacks, hasEverything}: StoreOffer, isSelected: boolean): Pin {
  const kind = lacks.length === 0 ? 'store' : hasEverything ? 'stocked' : 'short';
  return {id, lat, lng, kind, label: `${name} on the map`, isSelected};
}

export function StoreMap({origin, offers, selected, onSelect}: Props) {
  const {height} = useWindowDimensions();
  const [frame, setFrame] = useState(() =>
    frameAround([
      origin,
      ...offers
        .slice(0, STORES_IN_FRAME)
        .filter((each, rank) => rank === 0 || each.miles < NEARBY_MILES),
    ]),
  );
  const [view, setView] = useState(frame);

  const bringIntoView = useEffectEvent(() => {
    if (selected && !contains(view, selected)) {
      setFrame(frameAround(selected.miles < NEARBY_MILES ? [selected, origin] : [selected]));
    }
  });
  useEffect(() => bringIntoView(), [selected?.id]);

  const mostUsefulFirst = [
    ...(selected ? [selected] : []),
    ...offers.filter(each => each.hasEverything),
    ...offers.filter(each => !each.hasEverything),
  ];
  const pins: Pin[] = [
    {...origin, id: ORIGIN_ID, kind: 'origin', isSelected: false},
    ...spreadOut(mostUsefulFirst, view).map(each => pinOf(each, each === selected)),
  ];
  return (
    <View
      className="overflow-hidden rounded-2xl border border-line bg-raised"
      style={{height: Math.max(Math.round(height * SHARE_OF_SCREEN), MIN_HEIGHT)}}>
      <MapView
        frame={frame}
        pins={pins}
        onPressPin={id => id !== ORIGIN_ID && onSelect(id)}
        onMoved={setView}
      />
      <View className="pointer-events-none absolute bottom-0 right-0 rounded-tl-lg bg-card pl-2 pr-3">
        <Text variant="badge" tone="quiet" maxFontSizeMultiplier={1}>
          {TILES.attribution}
        </Text>
      </View>
    </View>
  );
}
