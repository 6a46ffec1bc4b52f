import { onRequest } from 'firebase-functions/https';
import { toFileUrl } from '../../functions/domain/media.js';
import { FUNCTIONS_REGION } from '../../functions/domain/region.js';

/** Connects the app's side of each fake to its server side. */
export function createProviderEndpoint({ paymentGateway, mediaStore, pushService }) {
  const actions = {
    createMethod: (details) => paymentGateway.createMethod(details),
    confirmIntent: ({ intentId, clientToken }) => paymentGateway.confirmWithToken(intentId, clientToken),
    completeVerification: ({ intentId }) => paymentGateway.completeVerification(intentId),
    getIntentStatus: ({ intentId }) => paymentGateway.getStatus(intentId),
    uploadMedia: ({ path, base64 }) => mediaStore.upload({ bytes: Buffer.from(base64, 'base64') }, path),
    removeMedia: ({ url }) => mediaStore.remove(url),
    takePushes: ({ token }) => pushService.takePushes(token),
    invalidateToken: ({ token }) => pushService.invalidateToken(token),
  };

  return onRequest({ region: FUNCTIONS_REGION, cors: true }, async (request, response) => {
    const actionName = request.path.slice(1);
    if (actionName === 'media') {
      const bytes = await mediaStore.read(toFileUrl(request.query.path));
      return bytes ? response.send(bytes) : response.sendStatus(404);
    }
    if (!Object.hasOwn(actions, actionName)) return response.sendStatus(404);
    if (actionName === 'uploadMedia' && (await mediaStore.consumeFault())) return response.sendStatus(503);
    return response.json((await actions[actionName](request.body)) ?? {});
  });
}
