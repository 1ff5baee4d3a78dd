import { expect, it } from 'vitest';
import { isOverdue, sortTodos } from './todo-list';

const todos = [
  { title: 'A', priority: 'low', status: 'inProgress', due: '2027-01-02' },
  { title: 'B', priority: 'high', status: 'done', due: '2027-03-01' },
  { title: 'C', priority: 'normal', status: 'open' },
];

it.each([
  ['priority', 'BCA'],
  ['status', 'CAB'],
  ['due', 'ABC'],
])('sorts by %s', (sortKey, expected) => {
  expect(
    sortTodos(todos, sortKey)
      .map(({ title }) => title)
      .join(''),
  ).toBe(expected);
});

it('is not overdue on the due date', () => {
  expect(isOverdue(todos[0], '2027-01-02')).toBe(false);
});

it('counts only unfinished, dated to-dos as overdue', () => {
  expect(todos.map((todo) => isOverdue(todo, '2028-01-01'))).toEqual([true, false, false]);
});
