// Each input of each route and socket event is spoiled in turn, while the rest stays valid.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { REFUSALS } from '@ilson/domain';
import { describeApi } from '../harness.js';
import {
  BAD_BODIES,
  BAD_URL_PARTS,
  NEVER_VALID,
  oddValues,
  pathsIn,
  replaceAt,
} from './badValues.js';
import { answerFor, methodAndUrl, OK, ROUTES } from './routes.js';
import { setStage } from './stage.js';

const AS_JSON = { 'content-type': 'application/json' };

const isCallersFault = (error) => REFUSALS[error] < 500;

describeApi('bad input', (server) => {
  let stage;
  let documented;
  let seed = 0;

  before(async () => {
    stage = await setStage(server);
    documented = (await server.anonymous.get('/openapi.json')).paths;
  });

  /** Every way to spoil a call, as `{label, spoil(call), mustRefuse?}`, from the route's own schema. */
  function spoilersFor(signature, validCall) {
    const [method, pattern] = signature.split(' ');
    const { parameters = [], requestBody } =
      documented[pattern.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const spoilers = [];

    for (const { name, in: place } of parameters) {
      const parts = place === 'path' ? BAD_URL_PARTS : [...BAD_URL_PARTS, '', `1&${name}=2`];
      for (const part of parts) {
        const spoil = (call) =>
          place === 'path'
            ? { ...call, params: { ...call.params, [name]: part } }
            : { ...call, query: { ...call.query, [name]: 'HERE' }, rawQueryValue: part };
        spoilers.push({ label: `${name}=${part}`, spoil, mustRefuse: place === 'path' });
      }
    }

    const fields = requestBody?.content['application/json']?.schema.properties;
    if (!fields) return spoilers;
    const innerPaths = pathsIn(validCall.body).filter((path) => path.length > 1);
    for (const path of [...Object.keys(fields).map((field) => [field]), ...innerPaths]) {
      for (const json of [...NEVER_VALID, ...oddValues(++seed)]) {
        const spoil = (call) => ({ ...call, body: replaceAt(call.body, path, json) });
        spoilers.push({
          label: `${path.join('.')}: ${json}`,
          spoil,
          mustRefuse: NEVER_VALID.includes(json),
        });
      }
    }
    for (const body of BAD_BODIES) {
      spoilers.push({ label: body, spoil: (call) => ({ ...call, body }), mustRefuse: true });
    }
    return spoilers;
  }

  for (const [signature, route] of Object.entries(ROUTES)) {
    if (route.endsSignIn) continue;
    test(signature, async () => {
      const [, caller] = Object.entries(stage.callers).find(
        ([name]) => answerFor(name, route) === OK,
      );
      const prepare = async () => (await route.call?.(stage)) ?? {};

      function send(call) {
        const [method, url] = methodAndUrl(signature, call);
        const isText = typeof call.body === 'string';
        return caller.call(
          method,
          url.replace('HERE', call.rawQueryValue),
          call.body,
          isText ? AS_JSON : {},
        );
      }

      let call = await prepare();
      for (const { label, spoil, mustRefuse } of spoilersFor(signature, call)) {
        const { status, body } = await send(spoil(call));
        const about = `${label.slice(0, 80)} gave ${status} ${body.error}`;
        if (status < 300) {
          assert.ok(!mustRefuse, about);
          call = await prepare();
        } else {
          assert.ok(isCallersFault(body.error) && REFUSALS[body.error] === status, about);
        }
      }
      // So the refusals were for what was spoiled, and used nothing up.
      assert.ok((await send(call)).status < 300, 'The valid call no longer works');
    });
  }

  const SOCKET_EVENTS = [
    ['message.send', () => ({ clientId: randomUUID(), type: 'text', body: '안녕하세요' })],
    ['message.send', () => ({ clientId: randomUUID(), type: 'image', imageKey: stage.photoKey })],
    ['message.read', () => ({ upTo: 1 })],
  ];

  test('socket events', async () => {
    const { socket, say } = await stage.owner.connect();
    const { threadId } = stage.standing.quote;

    // The client's own encoder could write neither 1e999 nor such deep nesting.
    const ask = (name, json) =>
      new Promise((resolve, reject) => {
        const id = socket.ids++;
        socket.acks[id] = resolve;
        socket.off('disconnect').on('disconnect', () => reject(new Error(`Cut off by ${json}`)));
        socket.io.engine.write(`2${id}["${name}",${json}]`);
      });

    for (const [name, valid] of SOCKET_EVENTS) {
      for (const json of [...NEVER_VALID, ...oddValues(++seed)]) {
        assert.ok(isCallersFault((await ask(name, json)).error), `${name} ${json.slice(0, 80)}`);
        for (const path of pathsIn({ threadId, ...valid() })) {
          const { error } = await ask(name, replaceAt({ threadId, ...valid() }, path, json));
          const isFine = error ? isCallersFault(error) : !NEVER_VALID.includes(json);
          assert.ok(isFine, `${name} with ${path}: ${json.slice(0, 80)} gave ${error}`);
        }
      }
    }

    for (const name of ['error', 'constructor', 'message.new', 7]) socket.emit(name, { threadId });
    socket.emit('message.send', Buffer.from('bytes'));
    socket.emit('message.send');
    assert.equal((await say(threadId, Buffer.from('bytes'))).error, 'invalid');
    assert.ok((await say(threadId, '아직 연결되어 있나요?')).seq > 0);
  });

  test('tokens in a header or a handshake', async () => {
    for (const json of oddValues(++seed)) {
      const auth = { token: JSON.parse(json) };
      await assert.rejects(server.anonymous.connect({ auth }), { message: 'signed_out' });
    }
    for (const part of BAD_URL_PARTS) {
      const headers = { authorization: `Bearer ${part}` };
      assert.equal((await server.anonymous.call('GET', '/me', undefined, headers)).status, 401);
    }
  });

  test('whatever was taken can be read back', async () => {
    for (const [signature, route] of Object.entries(ROUTES)) {
      if (!signature.startsWith('GET')) continue;
      const call = methodAndUrl(signature, (await route.call?.(stage)) ?? {});
      for (const caller of Object.values(stage.callers)) {
        assert.ok((await caller.call(...call)).status < 500, signature);
      }
    }
  });
});
