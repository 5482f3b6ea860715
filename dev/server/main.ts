import { startStaticServer } from './static-server';

startStaticServer(Number(process.env.PORT ?? 8081)).then((origin) =>
  console.log(`Pinpunch is running at ${origin}`),
);
