// Prints the text of the PDF on standard input as one line. Used by the app's tests.
import { arrayBuffer } from 'node:stream/consumers';
import { extractText } from 'unpdf';

const { text: pages } = await extractText(await arrayBuffer(process.stdin));
console.log(pages.join(' ').replace(/\s+/g, ' '));
