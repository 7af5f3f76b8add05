import sharp from 'sharp';
import type { CalendarDate } from '../../src/common/calendar.ts';
import { formatDate } from '../../src/common/formatting.ts';

/** A plumber's cash bill for ₹1,200, as a JPEG. */
export function drawBillPhoto(date: CalendarDate): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="720" height="960" font-family="sans-serif">
      <rect width="720" height="960" fill="#8A6A4B" />
      <g transform="rotate(-2 360 480)">
        <rect x="78" y="80" width="580" height="820" fill="#000" opacity="0.25" />
        <rect x="70" y="70" width="580" height="820" fill="#FFFBEB" />
        <g fill="#9F1239" text-anchor="middle">
          <text x="360" y="130" font-size="20">CASH BILL</text>
          <text x="360" y="190" font-size="44" font-weight="bold">BALAJI PLUMBING</text>
          <text x="360" y="228" font-size="21">Sanitary fittings and repairs, Hyderabad</text>
        </g>
        <path d="M110 258h500M110 330h500M110 620h500M110 700h500M480 330v370" stroke="#9F1239" stroke-width="2" />
        <g fill="#1E3A8A" font-size="27" font-style="italic">
          <text x="115" y="304">No. 418</text>
          <text x="115" y="390">Brass ball valve, 1 inch</text>
          <text x="115" y="450">Union and tape</text>
          <text x="115" y="510">Labour</text>
          <text x="115" y="670" font-weight="bold">Total Rs.</text>
          <g text-anchor="end">
            <text x="605" y="304">${formatDate(date, 'en')}</text>
            <text x="605" y="390">680</text>
            <text x="605" y="450">120</text>
            <text x="605" y="510">400</text>
            <text x="605" y="670" font-weight="bold">1,200</text>
          </g>
        </g>
        <path d="M430 810c30-70 50-50 25 0s50-50 55-15 30-20 90-10" fill="none" stroke="#1E3A8A" stroke-width="3" />
        <text x="605" y="850" font-size="19" fill="#9F1239" text-anchor="end">Received with thanks</text>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
