// The demo plant's intranet. Its pages are built here, so they open without a network.
import { DEMO_POIS } from '../pois';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif; background: Canvas; }
  body { max-width: 44rem; margin: 0 auto; padding: 1rem; }
  header { padding-bottom: 0.5rem; border-bottom: 3px solid #0b6b5f; font-weight: 600; }
  h1 { font-size: 1.4rem; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 0.6rem 0.6rem 0.6rem 0; border-bottom: 1px solid #8886; text-align: left; vertical-align: top; }
  label { display: block; margin-bottom: 1rem; font-weight: 600; }
  select, textarea, button { box-sizing: border-box; width: 100%; min-height: 48px; margin-top: 0.3rem; padding: 0.6rem; border: 1px solid #888; border-radius: 6px; font: 1rem system-ui, sans-serif; }
  button { border: 0; background: #0b6b5f; color: white; font-weight: 600; }`;

const WORK_ORDER_FORM = `
  <form onsubmit="this.hidden = true; this.nextElementSibling.hidden = false; return false">
    <label>Priority
      <select><option>Next planned stop</option><option>This shift</option><option>Line is down</option></select>
    </label>
    <label>What is wrong? <textarea rows="5" required></textarea></label>
    <button>Send request</button>
  </form>
  <p role="status" hidden>This is the demo, so nothing was sent. At your plant, this page is the request form of your own maintenance system.</p>`;

function buildTable(headings, rows) {
  const buildRow = (tag, cells) =>
    `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
  return `<table>${buildRow('th', headings)}${rows.map((row) => buildRow('td', row)).join('')}</table>`;
}

const PAGES = {
  'work-order': { title: 'Work order request', content: WORK_ORDER_FORM },
  'trouble-reports': {
    title: 'Trouble reports',
    content: buildTable(
      ['When', 'Report', 'State'],
      [
        ['Yesterday', 'The cooling fan of the control panel rattles at start-up.', 'Open'],
        ['Last week', 'A sensor signal dropped out twice. Loose connector replaced.', 'Closed'],
        ['Last month', 'The handle of the isolator was cracked. New handle fitted.', 'Closed'],
      ],
    ),
  },
  schedule: {
    title: 'Production schedule',
    content: buildTable(
      ['From', 'Run', 'Bottles'],
      [
        ['06:00', 'Sparkling water, 0.5 L', '160,000'],
        ['12:30', 'Rinse and changeover', '–'],
        ['14:00', 'Lemonade, 0.5 L', '190,000'],
        ['22:00', 'Clean in place, then planned maintenance', '–'],
      ],
    ),
  },
};

export function buildPageHtml(url) {
  const [, pageName, codeValue] = new URL(url).pathname.split('/');
  const { title, content } = PAGES[pageName];
  const poi = DEMO_POIS.find((candidate) => candidate.codeValue === codeValue);
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLE}</style>
  <header>Riverside · ${poi.name}</header>
  <main><h1>${title}</h1>${content}</main>
</html>`;
}
