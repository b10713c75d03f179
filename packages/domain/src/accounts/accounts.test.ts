import fc from 'fast-check';
import { displayNameSchema, emailSchema, newPasswordSchema } from '.';

describe('emailSchema', () => {
  test('removes capitals and stray spaces', () => {
    expect(emailSchema.parse('  Ana.Lopez@Example.COM \n')).toBe('ana.lopez@example.com');
  });

  test.each(['', 'ana', 'ana@example', 'a@example.com,b@example.com', 'a@example.com\nBcc: b@example.com'])(
    'rejects %j',
    (email) => expect(emailSchema.safeParse(email).success).toBe(false),
  );
});

test('a new password needs 8 characters', () => {
  expect(['1234567', '12345678'].map((password) => newPasswordSchema.safeParse(password).success)).toEqual([
    false,
    true,
  ]);
});

describe('displayNameSchema', () => {
  test.each(['Fog and Oatcakes', '山田', 'أم سارة', 'Mum of 3', 'Badminton Dad'])('accepts %j', (name) => {
    expect(displayNameSchema.parse(name)).toBe(name);
  });

  test('collapses white space and removes invisible characters', () => {
    expect(displayNameSchema.parse(' Two \n\u202E Wheels\u200B ')).toBe('Two Wheels');
  });

  test.each(['A', ' A ', '\u200B\u200B\u200B', 'x'.repeat(31)])('rejects the length of %j', (name) => {
    expect(displayNameSchema.safeParse(name).success).toBe(false);
  });

  test.each(['ana@example.com', 'cheap-toys.com', 'Call 415 555 0100'])(
    'rejects the contact details in %j',
    (name) => {
      expect(displayNameSchema.safeParse(name).success).toBe(false);
    },
  );

  test.each(['Former member', 'Kinroam Team', 'Ｍoderator', 'Mode\u200Brator'])(
    'rejects the reserved name %j',
    (name) => {
      expect(displayNameSchema.safeParse(name).success).toBe(false);
    },
  );

  test('the server accepts unchanged what the form has accepted', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', minLength: 2, maxLength: 12 }), (input) => {
        const name = displayNameSchema.safeParse(input);
        if (name.success) expect(displayNameSchema.parse(name.data)).toBe(name.data);
      }),
    );
  });
});
