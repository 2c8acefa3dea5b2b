// Accepts the mail that the server sends in development, and prints it.
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const SINK_HOST = '127.0.0.1';
const SINK_PORT = 2525;

/** Decodes quoted-printable text, in which a long link is split over several lines. */
function decodeQuotedPrintable(encodedText: string): string {
  return encodedText
    .replaceAll('=\r\n', '')
    .replace(/(=[0-9A-F]{2})+/g, (bytes) =>
      Buffer.from(bytes.replaceAll('=', ''), 'hex').toString(),
    );
}

const server = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, _session, callback) {
    text(stream).then((message) => {
      const isEncoded = message.includes('Content-Transfer-Encoding: quoted-printable');
      console.log(`----- Mail -----\n${isEncoded ? decodeQuotedPrintable(message) : message}`);
      callback();
    }, callback);
  },
});

server.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
server.listen(SINK_PORT, SINK_HOST, () => {
  console.log(`SMTP sink listening on ${SINK_HOST}:${SINK_PORT}`);
});
