const source: string = require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

export function loadIconFont() {
  document.fonts.add(new FontFace('Ionicons', `url(${source})`, {display: 'block'}));
}
