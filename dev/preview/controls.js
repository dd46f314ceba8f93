import EventEmitter from 'eventemitter3';

/** Each control can also be set by a query parameter of the same name. */
const DEFAULT_CONTROLS = {
  /** Simulated seconds per real second; 0 lets a script move the clock with `advanceTime`. */
  speed: 1,
  access: 'always',
  stopped: false,
  gpsLost: false,
  poorAccuracy: false,
  /** Moves the next fix 2 km sideways, then turns itself off. */
  jump: false,
  locked: false,
  offline: false,
  failWrites: false,
  failDatabase: false,
  failMap: false,
  cameraDenied: false,
};

function parseControl(text, defaultValue) {
  if (typeof defaultValue === 'boolean') return !['0', 'false'].includes(text);
  return typeof defaultValue === 'number' ? Number(text) : text;
}

export function createControls(parameters) {
  const events = new EventEmitter();
  let values = Object.fromEntries(
    Object.entries(DEFAULT_CONTROLS).map(([name, defaultValue]) => [
      name,
      parameters.has(name) ? parseControl(parameters.get(name), defaultValue) : defaultValue,
    ]),
  );

  return {
    getValues: () => values,
    setValues(changes) {
      values = { ...values, ...changes };
      events.emit('change', changes);
    },
    subscribe(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
  };
}
