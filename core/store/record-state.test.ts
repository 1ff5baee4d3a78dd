import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { getStateFields, mergeStates } from './record-state';

const fieldsArbitrary = fc.record(
  {
    id: fc.constant('p'),
    sex: fc.constantFrom('m', 'f'),
    deleted: fc.constantFrom(true, null),
    'events/1/id': fc.constantFrom('1', null),
    'events/1/description': fc.option(fc.string()),
    'events/1/citations/1/id': fc.constantFrom('1', null),
    'events/2/id': fc.constantFrom('2', null),
    'futureItems/1/id': fc.constantFrom('1', null),
    'futureItems/1/value': fc.integer(),
  },
  { requiredKeys: [], noNullPrototype: true },
);

const statesArbitrary = fc
  .array(fieldsArbitrary, { minLength: 1, maxLength: 8 })
  .map((list) =>
    list.map((fields, index) => ({ kind: 'person', id: 'p', stamp: `s${index}`, fields })),
  );

const mergeAll = (states) =>
  states.reduce((merged, state) => mergeStates(merged, state).state, undefined);

it('gives the same record for any order and repetition of changes', () => {
  const deliveries = statesArbitrary.chain((states) =>
    fc.tuple(
      fc.constant(states),
      fc.shuffledSubarray([...states, ...states], { minLength: states.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(deliveries, ([states, shuffled]) => {
      expect(mergeAll(shuffled).record).toEqual(mergeAll(states).record);
    }),
  );
});

it('gives the same fields when two devices exchange whole states', () => {
  fc.assert(
    fc.property(
      statesArbitrary.filter((states) => states.length > 1),
      (states) => {
        const deviceStates = [0, 1].map((parity) =>
          mergeAll(states.filter((_, index) => index % 2 === parity)),
        );
        expect(getStateFields(mergeAll(deviceStates))).toEqual(getStateFields(mergeAll(states)));
      },
    ),
  );
});

it('reports an older conflicting value as superseded', () => {
  const newer = { kind: 'person', id: 'p', stamp: 's2', fields: { sex: 'f' } };
  const older = { kind: 'person', id: 'p', stamp: 's1', fields: { sex: 'm' } };
  expect(mergeStates(newer, older).superseded).toEqual({ sex: 'm' });
});
