import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest } from 'node:http';
import { type AddressInfo, connect, type Socket } from 'node:net';

/** `lostResponse` reaches the server; the other faults do not. */
export type NetworkFault =
  'unreachable' | 'noResponse' | 'lostResponse' | 'serverError' | 'captivePortal';

type SelectFault = (request: { method: string; path: string }) => NetworkFault | undefined;

/** The network between the app and the real server. */
export async function startNetworkProxy(targetUrl: string) {
  const sockets = new Set<Socket>();
  const requests: string[] = [];
  let selectFault: SelectFault = () => undefined;

  const getFault = ({ method = '', url = '' }: IncomingMessage) =>
    selectFault({ method, path: url });

  const server = createServer((request, response) => {
    const { method, url, headers } = request;
    requests.push(`${method} ${url}`);
    const fault = getFault(request);
    if (fault === 'unreachable') return request.socket.destroy();
    if (fault === 'noResponse') return undefined;
    if (fault === 'serverError') return response.writeHead(502).end('Bad Gateway');
    if (fault === 'captivePortal') {
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Sign in</h1>');
    }
    const forwardedRequest = sendRequest(
      targetUrl + url,
      { method, headers, agent: false },
      (answer) => {
        if (fault === 'lostResponse')
          return answer.resume().on('end', () => request.socket.destroy());
        return answer.pipe(response.writeHead(answer.statusCode!, answer.headers));
      },
    );
    return request.pipe(forwardedRequest.on('error', () => request.socket.destroy()));
  });

  server.on('connection', (socket) =>
    sockets.add(socket.on('close', () => sockets.delete(socket))),
  );
  server.on('upgrade', (request, socket) => {
    if (getFault(request)) return socket.destroy();
    const upstream = connect(Number(new URL(targetUrl).port), '127.0.0.1');
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    upstream.on('error', () => socket.destroy());
    socket.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
    return socket.pipe(upstream).pipe(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const closeConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** "GET /api/v1/home", in order of arrival. */
    requests,
    /** One fault for all requests, a function that picks one per request, or nothing. */
    setFault(fault?: NetworkFault | SelectFault) {
      selectFault = typeof fault === 'function' ? fault : () => fault;
      if (fault === 'unreachable') closeConnections();
    },
    stopProxy() {
      closeConnections();
      server.close();
    },
  };
}
