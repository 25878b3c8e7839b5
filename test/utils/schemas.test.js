import { emailSchema, noteSchema, projectSchema, registrationSchema } from '../../utils/schemas';

const { label } = projectSchema.shape;
const { password } = registrationSchema.shape;
const { text } = noteSchema.shape;

describe('form schemas', () => {
  it.each([
    ['a label of 3 characters', label, 'abc'],
    ['a label of 60 code points', label, '🚑'.repeat(60)],
    ['a note of 2,000 characters', text, 'a'.repeat(2000)],
    ['a password of 72 bytes', password, 'é'.repeat(36)],
    ['an e-mail address between spaces', emailSchema, ' Dana@clinic.example '],
  ])('accept %s', (_, schema, value) => {
    expect(schema.safeParse(value).success).toBe(true);
  });

  it.each([
    ['a label of 2 characters between spaces', label, ' ab '],
    ['a label of 61 characters', label, 'a'.repeat(61)],
    ['a blank note', text, ' \n'],
    ['a note of 2,001 characters', text, 'a'.repeat(2001)],
    ['a password of 9 code points', password, '🚑'.repeat(9)],
    ['a password of 74 bytes', password, 'é'.repeat(37)],
    ['an e-mail address without a domain', emailSchema, 'dana@'],
  ])('reject %s', (_, schema, value) => {
    expect(schema.safeParse(value).success).toBe(false);
  });
});
