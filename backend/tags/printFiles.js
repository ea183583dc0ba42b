import { setImmediate as nextTurn } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { palette } from '../../common/palette.js';
import { spellTagCode, tagQrText } from '../../common/tagCode.js';

const MM = 72 / 25.4;
const TAG = { width: 36 * MM, height: 44 * MM, gap: 8 * MM, qr: 26 * MM };
// This grid fits both A4 and US Letter at actual size.
const [COLUMNS, ROWS] = [4, 5];
const SHEET = { left: 21 * MM, top: 14 * MM };

function drawQr(pdf, text, left, top) {
  // Level Q still reads with a quarter of the code scratched off.
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'Q' });
  const runs = [];
  for (let row = 0; row < modules.size; row += 1) {
    const line = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const run of line.matchAll(/1+/g)) runs.push(`${run.index} ${row} ${run[0].length} 1 re`);
  }
  pdf
    .save()
    .translate(left, top)
    .scale(TAG.qr / modules.size)
    .fillColor(palette.black);
  pdf.addContent(runs.join('\n')).fill().restore();
}

function drawCutMarks(pdf, left, top) {
  for (const [x, outX] of [
    [left, -MM],
    [left + TAG.width, MM],
  ]) {
    for (const [y, outY] of [
      [top, -MM],
      [top + TAG.height, MM],
    ]) {
      pdf.moveTo(x + outX, y).lineTo(x + 3 * outX, y);
      pdf.moveTo(x, y + outY).lineTo(x, y + 3 * outY);
    }
  }
  pdf.stroke();
}

function drawTag(pdf, publicUrl, code, slot) {
  const left = SHEET.left + (slot % COLUMNS) * (TAG.width + TAG.gap);
  const top = SHEET.top + Math.floor(slot / COLUMNS) * (TAG.height + TAG.gap);
  const centred = { width: TAG.width, align: 'center' };
  drawCutMarks(pdf, left, top);
  drawQr(pdf, tagQrText(publicUrl, code), left + (TAG.width - TAG.qr) / 2, top + 8.5 * MM);
  pdf.font('Helvetica-Bold', 8).text('FOUND ME? SCAN ME', left, top + 2.2 * MM, centred);
  pdf.font('Courier-Bold', 13).text(spellTagCode(code), left, top + 38.6 * MM, centred);
}

/** A stream of print-ready A4 sheets: each tag's QR code, readable code and cut marks. */
export function tagSheets(publicUrl, codes) {
  const pdf = new PDFDocument({ autoFirstPage: false, info: { Title: 'Pet tags' } });
  const perSheet = COLUMNS * ROWS;
  async function drawSheets() {
    for (let first = 0; first < codes.length; first += perSheet) {
      pdf.addPage({ size: 'A4', margin: 0 }).lineWidth(0.3);
      codes
        .slice(first, first + perSheet)
        .forEach((code, slot) => drawTag(pdf, publicUrl, code, slot));
      // Lets finished sheets drain, so a large run stays small in memory.
      await nextTurn();
    }
    pdf.end();
  }
  drawSheets().catch((error) => pdf.destroy(error));
  return pdf;
}

export const tagCsv = (publicUrl, codes) =>
  ['code,url', ...codes.map((code) => `${code},${tagQrText(publicUrl, code)}`), ''].join('\r\n');
