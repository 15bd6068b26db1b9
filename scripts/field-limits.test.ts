import { collectFieldLimits } from './field-limits';

const collectSubjectLimits = (subject, otherSchemas = {}) =>
  collectFieldLimits({ Ticket: { properties: { subject } }, ...otherSchemas }).Ticket?.subject;

it('reads the limits of a required field', () => {
  expect(collectSubjectLimits({ minLength: 3, maxLength: 9 })).toEqual({
    minLength: 3,
    maxLength: 9,
  });
});

it('reads the limits of a nullable field', () => {
  expect(collectSubjectLimits({ anyOf: [{ maxLength: 9 }, { type: 'null' }] })).toEqual({
    maxLength: 9,
  });
});

it('reads the limits of a referenced type', () => {
  const subject = { $ref: '#/components/schemas/Subject' };
  expect(collectSubjectLimits(subject, { Subject: { maxLength: 9 } })).toEqual({ maxLength: 9 });
});

it('omits a field without limits', () => {
  expect(collectSubjectLimits({ type: 'string' })).toBeUndefined();
});
