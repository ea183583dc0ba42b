import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { palette } from '../../../common/palette.js';

const ROOT = new URL('../../../', import.meta.url);
export const readSource = (path) => readFileSync(new URL(path, ROOT), 'utf8');

export const style = readSource('backend/core/pages/page.css')
  .replace(/\/\*.*?\*\//gs, '')
  .replace(/var\(--(\w+)\)/g, (variable, name) => palette[name])
  .replace(/\s*([{}:;,])\s+/g, '$1')
  .replaceAll(';}', '}')
  .trim();

// Runs before the first paint: marks the address so that a reload is the same scan, and remembers
// a tap that comes before the page's script has arrived.
export const bootScript = `var d=document.documentElement,s=d.getAttribute("data-self");d.className="js";if(s)history.replaceState(null,"",s+location.hash);d.onclick=function(e){d.tapped=e.target}`;

const allowed = (source) => `'sha256-${hash('sha256', source, 'base64')}'`;

export const CONTENT_POLICY = [
  "default-src 'none'",
  `script-src 'self' ${allowed(bootScript)}`,
  `style-src ${allowed(style)}`,
  "img-src 'self' data:",
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'self'",
].join(';');
