import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createControls } from './preview/controls';
import { PreviewFrame } from './preview/PreviewFrame';
import { createPreviewServices } from './preview/previewServices';
import { loadSampleRallies } from './preview/sampleRallies';
import { createSimulator } from './preview/simulator';

async function startPreview() {
  const controls = createControls(new URLSearchParams(location.search));
  const simulator = createSimulator(controls);
  const services = await createPreviewServices(controls, simulator);
  const preview = {
    database: services.database,
    setControls: controls.setValues,
    advanceTime: simulator.advanceTime,
    loadSampleRallies: () => loadSampleRallies(services),
  };
  // Browser tests and the screenshot script drive the simulator through this object.
  window.kilomarkPreview = preview;

  const app = <App services={services} />;
  registerRootComponent(function PreviewApp() {
    return (
      <PreviewFrame controls={controls} preview={preview}>
        {app}
      </PreviewFrame>
    );
  });
}

startPreview();
