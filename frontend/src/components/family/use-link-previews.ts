import { previewLinks, type LinkPreview } from '@kinbough/core/editing/link-preview';
import type { PersonEditorValues } from '@kinbough/core/editing/person-edit';
import { buildPerson } from '@kinbough/core/editing/person-form';
import type { UserError } from '@kinbough/core/i18n/user-error';
import { useFormQuery } from '@/components/form/use-form-query';

/** Returns the outcome or refusal of each of the form's new links, by the id of its `RelativeValues`. */
export function useLinkPreviews(): Map<string, LinkPreview | UserError> | undefined {
  return useFormQuery('linkPreviews', (tree, { person, relatives }: PersonEditorValues) =>
    previewLinks(tree, buildPerson(person), relatives),
  );
}
