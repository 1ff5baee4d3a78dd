// Playwright loads this file, so it must not import core.
import { ARTHUR_ID } from '@kinbough/dev/records/sample-population';

/** The addresses of the screens for users who are not signed in, by route name. */
export const SIGN_IN_PATHS = {
  SignIn: 'sign-in',
  SignInLink: 'sign-in/link',
  Register: 'register',
  ResetPassword: 'new-password',
};

/**
 * Returns the addresses of all other screens, filled with `ids` (see `addScreenRecords`).
 * Each key is a route name, followed by a space and a qualifier for a further view of that route.
 */
export function getScreenPaths(ids) {
  const tree = `tree/${ids.treeId}`;
  return {
    Trees: '',
    Settings: 'settings',
    Account: 'settings/account',
    Passphrase: 'settings/passphrase',
    DeleteAccount: 'settings/delete-account',
    Invitations: 'invitations',
    SpreadsheetImport: 'import-spreadsheet',
    Tree: `${tree}/view`,
    'Tree interactive': `${tree}/view?view=tree`,
    'Tree 3D': `${tree}/view?view=3d`,
    People: `${tree}/people`,
    Charts: `${tree}/charts`,
    Reports: `${tree}/reports`,
    Research: `${tree}/research`,
    More: `${tree}/more`,
    Person: `${tree}/person/${ids.personId}`,
    PersonEditor: `${tree}/edit-person/${ids.personId}`,
    AddRelative: `${tree}/person/${ids.personId}/add-relative`,
    FamilyEditor: `${tree}/edit-family/${ids.familyId}`,
    ChartEditor: `${tree}/chart/${ids.chartId}`,
    ChartExport: `${tree}/chart/${ids.chartId}/export`,
    Report: `${tree}/report?reportId=${ids.reportId}`,
    Book: `${tree}/book/${ids.bookId}`,
    BookEditor: `${tree}/edit-book/${ids.bookId}`,
    ChapterEditor: `${tree}/book/${ids.bookId}/edit-chapter`,
    RecordSearch: `${tree}/research/${ids.personId}/search`,
    RecordReview: `${tree}/research/${ids.personId}/match/${ARTHUR_ID}`,
    AncestorDownload: `${tree}/research/${ids.personId}/download`,
    Places: `${tree}/places`,
    Place: `${tree}/place/${ids.placeId}`,
    PlaceEditor: `${tree}/edit-place/${ids.placeId}`,
    PlaceLookup: `${tree}/place-lookup`,
    Sources: `${tree}/sources`,
    Source: `${tree}/source/${ids.sourceId}`,
    SourceEditor: `${tree}/edit-source/${ids.sourceId}`,
    MediaGallery: `${tree}/media`,
    Media: `${tree}/media/${ids.mediaId}`,
    MediaViewer: `${tree}/media/${ids.mediaId}/view`,
    MediaEditor: `${tree}/edit-media/${ids.mediaId}`,
    Todos: `${tree}/todos`,
    TodoEditor: `${tree}/edit-todo/${ids.todoId}`,
    TreeDetails: `${tree}/details`,
    Household: `${tree}/household`,
    Checks: `${tree}/plausibility`,
    Anniversaries: `${tree}/anniversaries`,
    Duplicates: `${tree}/duplicates`,
    Merge: `${tree}/merge/${ids.personId}/${ids.duplicateId}`,
    MergeResult: `${tree}/merged/${ids.personId}`,
    ImportIntoTree: `${tree}/import`,
    History: `${tree}/history`,
    HistoryEdit: `${tree}/history/${ids.editId}`,
    Trash: `${tree}/trash`,
    Sharing: `${tree}/sharing`,
    Website: `${tree}/website`,
    SpreadsheetIntoTree: `${tree}/import-spreadsheet`,
    Backup: `${tree}/backup`,
    Export: `${tree}/export`,
    ImportReceipt: `${tree}/import-receipt`,
  };
}
