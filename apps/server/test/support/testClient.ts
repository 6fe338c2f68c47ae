import { getPhotoUrlPath } from '@concert-history/protocol/photos';
import { createEmptyChanges, INITIAL_CURSOR } from '@concert-history/protocol/sync';
import { buildEventRecord, buildPhotoRecord, createImage } from './builders';
import { createTestSession } from './testServer';

/** A `payload` other than a string or a form is sent as JSON. The returned `body` is parsed if it is JSON. */
export async function sendRequest(server, { method = 'POST', url, accessToken, headers, payload }) {
  const isJsonRequest = typeof payload === 'object' && !(payload instanceof FormData);
  const response = await fetch(server.url + url, {
    method,
    headers: {
      ...(isJsonRequest && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
    body: isJsonRequest ? JSON.stringify(payload) : payload,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJsonResponse = response.headers.get('content-type')?.startsWith('application/json');
  return { status: response.status, body: isJsonResponse ? JSON.parse(bytes) : bytes };
}

export function postJson(server, url, payload) {
  return sendRequest(server, { url, payload });
}

export function buildUploadForm(bytes, fieldName = 'file') {
  const form = new FormData();
  form.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }));
  return form;
}

/** `send`, `uploadPhoto` and `downloadPhoto` return any response. The other methods throw unless it is 200. */
export async function createAuthenticatedClient(server, existingSession) {
  const session = existingSession ?? (await createTestSession(server));
  const { ownerId, email } = session.account;
  const send = (request) => sendRequest(server, { accessToken: session.accessToken, ...request });
  const getPhotoUrl = (photo) => getPhotoUrlPath({ ownerId, eventId: photo.eventId, photoId: photo.id });

  async function requestBody(request) {
    const { status, body } = await send(request);
    if (status !== 200) throw new Error(`${request.url} returned status=${status}: ${JSON.stringify(body)}`);
    return body;
  }

  function pullChanges(cursor = INITIAL_CURSOR, maxRowCount = 1000) {
    return requestBody({ url: '/sync/pull', payload: { cursor, maxRowCount } });
  }

  async function getHeadCursor() {
    const { cursor, headRevision } = await pullChanges(INITIAL_CURSOR, 1);
    return { revision: headRevision, commitId: cursor.commitId };
  }

  async function pushChanges(changes, cursor) {
    const payload = {
      cursor: cursor ?? (await getHeadCursor()),
      changes: { ...createEmptyChanges(), ...changes },
    };
    return requestBody({ url: '/sync/push', payload });
  }

  async function pushEventWithPhoto() {
    const event = buildEventRecord();
    const photo = buildPhotoRecord({ eventId: event.id });
    await pushChanges({ events: [event], photos: [photo] });
    return { event, photo };
  }

  return {
    ownerId,
    email,
    session,
    send,
    getPhotoUrl,
    pullChanges,
    pushChanges,
    pushEventWithPhoto,
    uploadPhoto: (photo, bytes) =>
      send({ method: 'PUT', url: getPhotoUrl(photo), payload: buildUploadForm(bytes) }),
    downloadPhoto: (photo) => send({ method: 'GET', url: getPhotoUrl(photo) }),
    async storeEventWithPhotoFile() {
      const { event, photo } = await pushEventWithPhoto();
      const payload = buildUploadForm(await createImage().jpeg().toBuffer());
      await requestBody({ method: 'PUT', url: getPhotoUrl(photo), payload });
      return { event, photo };
    },
    async refreshAccessToken() {
      Object.assign(session, await requestBody({ url: '/auth/refresh', payload: session }));
    },
  };
}
