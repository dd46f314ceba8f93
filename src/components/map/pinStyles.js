export const ROUTE_WIDTH = 5;

const ROUND_PIN = { width: 36, height: 36, anchorY: 0.5 };
const POINTED_PIN = { width: 36, height: 36, anchorY: 0.92 };

/** Images, because Android draws custom marker views unreliably. `npm run build:assets` makes them. */
export const PIN_STYLES = {
  quiz: { ...ROUND_PIN, image: require('../../../assets/pins/quiz.png') },
  photo: { ...ROUND_PIN, image: require('../../../assets/pins/photo.png') },
  checkpoint: { ...ROUND_PIN, image: require('../../../assets/pins/checkpoint.png') },
  hazard: { ...ROUND_PIN, image: require('../../../assets/pins/hazard.png') },
  marker: { ...POINTED_PIN, image: require('../../../assets/pins/marker.png') },
  place: { ...POINTED_PIN, image: require('../../../assets/pins/place.png') },
  start: { ...ROUND_PIN, image: require('../../../assets/pins/start.png') },
  position: { ...ROUND_PIN, image: require('../../../assets/pins/position.png') },
};
