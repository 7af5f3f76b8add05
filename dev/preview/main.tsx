import '@fontsource/noto-sans-devanagari/400.css';
import '@fontsource/noto-sans-devanagari/500.css';
import '@fontsource/noto-sans-devanagari/700.css';
import '@fontsource/noto-sans-telugu/400.css';
import '@fontsource/noto-sans-telugu/500.css';
import '@fontsource/noto-sans-telugu/700.css';
import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
// NativeWind reads its dark mode setting from this stylesheet when App is imported.
import '../../global.css';
import './preview.css';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserDependencies } from './browserDependencies';
import { DemoPanel } from './DemoPanel';
import { emulateFontScale } from './emulateFontScale';

function renderInto(elementId: string, content: ReactElement): void {
  createRoot(document.getElementById(elementId) as HTMLElement).render(content);
}

const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
if (fontScale > 1) {
  emulateFontScale(fontScale);
}

renderInto('app', <App dependencies={browserDependencies} />);
renderInto('demo-panel', <DemoPanel />);
