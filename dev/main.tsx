import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';
import '@fontsource/roboto/800.css';
import '@fontsource/roboto/900.css';
import { createRoot } from 'react-dom/client';

const MIN_PANEL_WINDOW_WIDTH = 900;

async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  const isAppOnly = new URLSearchParams(location.search).get('view') === 'app';
  if (isAppOnly || window.innerWidth < MIN_PANEL_WINDOW_WIDTH) {
    const { createPreviewApp } = await import('./preview/createPreviewApp');
    root.render(await createPreviewApp());
  } else {
    const { PreviewPage } = await import('./panel/PreviewPage');
    root.render(<PreviewPage />);
  }
}

startPreview();
