import { extname, relative, sep } from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ApiError } from './api-error';

// Expo puts a content hash in the name of every file under these directories.
const IMMUTABLE_DIRECTORIES = ['_expo', 'assets'];

export async function registerSecurityHeaders(site: FastifyInstance): Promise<void> {
  await site.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // WebAssembly decodes QR codes; blob and data URLs hold picked files and placeholders.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
      },
    },
  });
}

/** Serves the web build, and its `index.html` for every app path. */
export async function registerWebApp(site: FastifyInstance, webDirectory: string): Promise<void> {
  await site.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, filePath) {
      const [topDirectory = ''] = relative(webDirectory, filePath).split(sep);
      const isImmutable = IMMUTABLE_DIRECTORIES.includes(topDirectory);
      response.setHeader(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });
  site.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isAppPath = ['GET', 'HEAD'].includes(request.method) && extname(path) === '';
    if (!isAppPath) throw new ApiError('not_found', 'no file has this path');
    return reply.sendFile('index.html');
  });
}
