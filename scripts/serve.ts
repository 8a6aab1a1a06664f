import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface StaticServer {
    url: string;
    stop: () => void;
}

/** Serves a folder on a free loopback port, as any static server would. */
export const serveFolder = async (folder: string): Promise<StaticServer> => {
    const server = createServer(sirv(folder, { dev: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
        stop: () => server.close().closeAllConnections(),
    };
};
