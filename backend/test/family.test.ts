import { DAY_MS } from '@unaga/core';
import { range } from 'es-toolkit';
import { testApi } from './support/api';

const api = testApi();
const details = {
  nickname: 'Өлзий',
  birthDate: '2020-05-06',
  avatar: 'fox',
  pin: '0042',
};

it('makes one family however often it is asked at once', async () => {
  const parent = await api.signUp();
  const replies = await Promise.all(
    range(5).map(() =>
      parent.call('POST /families', {
        name: 'Ours',
        displayName: 'Dad',
        disclaimerAccepted: true,
      }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    201, 409, 409, 409, 409,
  ]);
  expect(await parent.must('GET /me')).toMatchObject({
    guardian: { role: 'owner', displayName: 'Dad' },
    family: { name: 'Ours', disclaimerAcceptedAt: api.now().toISOString() },
  });
});

it('makes no family until the notice is accepted', async () => {
  const parent = await api.signUp();
  const { status, body } = await parent.call('POST /families', {
    name: 'Ours',
    displayName: 'Dad',
    disclaimerAccepted: false,
  });
  expect([status, body.error.code]).toEqual([400, 'notice_unaccepted']);
  expect((await parent.must('GET /me')).family).toBeNull();
});

describe('adding a child', () => {
  let parent;
  beforeEach(async () => {
    ({ parent } = await api.family());
  });

  it('gives a typeable code and never the PIN or its hash', async () => {
    const child = await parent.must('POST /children', details);
    expect(child).toMatchObject({
      age: 6,
      dailyTargetMin: 15,
      code: expect.stringMatching(/^[ACEHKMPTXY2-9]{6}$/),
    });
    expect(JSON.stringify(child)).not.toMatch(/"pin|argon2/);
  });

  it.each([
    [{ birthDate: '2020.5.6' }, { birthDate: '2020-05-06' }],
    [{ birthDate: ' 2020/05/06 ' }, { birthDate: '2020-05-06' }],
    [{ birthDate: '2024-03-11' }, { age: 3 }],
    [{ birthDate: '2011-03-12' }, { age: 15 }],
    [{ nickname: '  Үүрийн   Туяа ' }, { nickname: 'Үүрийн Туяа' }],
    [{ nickname: '🦊'.repeat(20) }, { nickname: '🦊'.repeat(20) }],
    [{ nickname: "<b>'; DROP--" }, { nickname: "<b>'; DROP--" }],
    [
      { avatar: 'Fox', reminderTime: '8.05' },
      { avatar: 'fox', reminderTime: '08:05' },
    ],
  ])('takes %j', async (typed, stored) => {
    expect(
      await parent.must('POST /children', { ...details, ...typed }),
    ).toMatchObject(stored);
  });

  it.each([
    ['birthDate', '2024-03-12', 'age_out_of_range'],
    ['birthDate', '2011-03-11', 'age_out_of_range'],
    ['birthDate', '0000-01-01', 'age_out_of_range'],
    ['birthDate', '2021-02-29', 'date_invalid'],
    ['birthDate', '05/06/2020', 'date_invalid'],
    ['nickname', ' \u200b ', 'name_missing'],
    ['nickname', 'x'.repeat(21), 'nickname_long'],
    ['nickname', 'a\u0000b', 'text_unprintable'],
    ['nickname', 'a\ud83d', 'text_unprintable'],
    ['pin', 1234, 'pin_invalid'],
    ['pin', '12345', 'pin_invalid'],
    ['avatar', 'dragon', 'avatar_unknown'],
    ['dailyTargetMin', 21, 'target_out_of_range'],
  ])('refuses the %s %j as %s and adds nobody', async (field, value, code) => {
    const { status, body } = await parent.call('POST /children', {
      ...details,
      [field]: value,
    });
    expect([status, body.error.code, body.error.fields]).toEqual([
      400,
      code,
      { [field]: code },
    ]);
    expect((await parent.must('GET /dashboard')).children).toHaveLength(1);
  });
});

it('lets a child who has turned 16 be edited, but not be given a birth date out of range', async () => {
  const {
    parent: { email },
    child,
  } = await api.family(15);
  api.wait(365 * DAY_MS);
  const parent = await api.signIn(email);
  const change = body => parent.call(`PATCH /children/${child.id}`, body);
  expect(
    (await change({ nickname: 'Big', birthDate: child.birthDate })).body,
  ).toMatchObject({ nickname: 'Big', age: 16 });
  expect((await change({ birthDate: '2005-01-01' })).body.error.message).toBe(
    'Ages 3–15 only',
  );
});

it('changes only what is named, and refuses what cannot be changed', async () => {
  const { parent, child } = await api.family(7, { reminderTime: '18:00' });
  const change = body => parent.call(`PATCH /children/${child.id}`, body);
  expect((await change({ dailyTargetMin: 20 })).body).toEqual({
    ...child,
    dailyTargetMin: 20,
  });
  expect((await change({ reminderTime: null })).body.reminderTime).toBeNull();
  expect((await change({ sharingOn: true })).status).toBe(400);
});

it.each([
  ['broken JSON', 'POST /auth/login', '{"email":', 400, 'invalid_request'],
  ['no body', 'POST /auth/login', undefined, 400, 'email_invalid'],
  [
    'deep nesting',
    'POST /auth/login',
    '['.repeat(50_000) + ']'.repeat(50_000),
    400,
    'invalid_request',
  ],
  [
    'a huge body',
    'POST /auth/login',
    { email: 'x'.repeat(200_000) },
    413,
    'too_large',
  ],
  ['a broken path', 'GET /children/%E0', undefined, 400, 'invalid_request'],
  ['an unknown path', 'GET /nothing', undefined, 404, 'not_found'],
])('refuses %s clearly', async (_, request, body, status, code) => {
  expect(await api.call(request, { body })).toMatchObject({
    status,
    body: { error: { code, message: expect.any(String) } },
  });
});
