import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONTENT_TYPES = { '.css': 'text/css', '.html': 'text/html', '.js': 'text/javascript' };

function exportPreview(directory) {
    const cliArguments = ['export', '--platform', 'web', '--output-dir', directory, 'dev'];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}

function createFileServer(directory) {
    return createServer(async (request, response) => {
        const { pathname } = new URL(request.url, 'http://localhost');
        const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
        const content = await readFile(filePath).catch(() => null);
        response.writeHead(content ? 200 : 404, {
            'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
        });
        response.end(content);
    });
}

/** Serves a production build of the preview on loopback while `task({ url, directory })` runs. */
export async function withPreviewBuild(task) {
    const directory = mkdtempSync(path.join(tmpdir(), 'hushbell-preview-'));
    const server = createFileServer(directory);
    try {
        exportPreview(directory);
        await once(server.listen(0, '127.0.0.1'), 'listening');
        await task({ url: `http://127.0.0.1:${server.address().port}`, directory });
    } finally {
        server.close();
        rmSync(directory, { recursive: true });
    }
}
