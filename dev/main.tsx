import { createRoot } from 'react-dom/client';
import { connectKeyboard } from './keyboard';
import { Page } from './Page';
import { createSimulator } from './simulator/simulator';
import './styles/fonts.css';
import './styles/page.css';
import './styles/phone.css';
import './styles/system.css';
import './styles/panel.css';
import './styles/controls.css';
import { SimulatorContext } from './useSimulator';

const container = document.getElementById('root');
if (container === null) {
  throw new Error('index.html has no element with id="root"');
}

connectKeyboard();
window.simulator = await createSimulator();
createRoot(container).render(
  <SimulatorContext value={window.simulator}>
    <Page />
  </SimulatorContext>,
);
