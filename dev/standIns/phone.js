/** Stand-ins for the phone's location, lifecycle and network, driven by the preview's controls. */
export function createPhoneStandIns(controls, simulator) {
  function watchControls(names, report) {
    report(controls.getValues());
    return controls.subscribe((changes) => {
      if (names.some((name) => name in changes)) report(controls.getValues());
    });
  }

  // The simulated user accepts every prompt, and fixes the access when sent to Settings.
  const grantAccess = (access) => controls.setValues({ access });

  return {
    location: {
      getAccess: async () => controls.getValues().access,
      requestAccess: async () => grantAccess('whileUsing'),
      async requestBackgroundAccess() {
        grantAccess('always');
        return true;
      },
      async start({ onFixes }) {
        simulator.setFixListener(onFixes);
        return { isBackgroundActive: true };
      },
      stop: async () => simulator.setFixListener(null),
    },
    // On a phone, access changes in Settings, so the app learns of it on its return.
    lifecycle: {
      subscribe: (listener) =>
        watchControls(['locked', 'access'], ({ locked }) => listener(!locked)),
    },
    network: {
      subscribe: (listener) => watchControls(['offline'], ({ offline }) => listener(offline)),
    },
    openSettings: () => controls.setValues({ access: 'always', cameraDenied: false }),
  };
}
