import '@fontsource/noto-sans-devanagari/400.css';
import '@fontsource/noto-sans-devanagari/500.css';
import '@fontsource/noto-sans-devanagari/700.css';
import '@fontsource/noto-sans-telugu/400.css';
import '@fontsource/noto-sans-telugu/500.css';
import '@fontsource/noto-sans-telugu/700.css';
import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import '../../global.css';
import { browserDependencies } from './browserDependencies';
import { DemoPanel } from './DemoPanel';
import './preview.css';

function renderInto(elementId: string, content: ReactElement): void {
  createRoot(document.getElementById(elementId) as HTMLElement).render(content);
}

renderInto('app', <App dependencies={browserDependencies} />);
renderInto('demo-panel', <DemoPanel />);
