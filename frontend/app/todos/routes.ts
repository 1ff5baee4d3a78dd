import type { Feature } from '@/navigation/routes';
import { TodoEditorScreen } from './todo-editor';
import { TodosScreen } from './todos';

declare module '@/navigation/routes' {
  interface RouteParams {
    Todos: { treeId: string };
    TodoEditor: { treeId: string; todoId?: string; personId?: string };
  }
}

export const todosFeature: Feature = {
  screens: {
    Todos: { getComponent: () => TodosScreen, path: 'tree/:treeId/todos', parent: 'More' },
    TodoEditor: {
      getComponent: () => TodoEditorScreen,
      path: 'tree/:treeId/edit-todo/:todoId?',
      parent: 'Todos',
      isEditor: true,
    },
  },
  menuItems: [
    {
      group: 'records',
      titleKey: 'library:todos.title',
      icon: 'checkbox-outline',
      color: 'teal',
      openScreen: (navigation, treeId) => navigation.navigate('Todos', { treeId }),
    },
  ],
};
