import uniqBy from 'lodash/uniqBy';
import type { Translate } from '../../i18n/locale';
import {
  getOtherPartnerId,
  getPartnerIds,
  getRelationToParent,
  type ChildRelation,
} from '../../model/family';
import { listSiblings } from '../../profile/siblings';
import type { SiteFamily, SitePerson } from '../site-records';
import { html, type Html } from './html';
import { renderList, renderPersonCard, renderSection } from './parts';
import type { Relatives } from './relatives';

const CHART_GENERATIONS = 3;

interface Link {
  person: SitePerson;
  relation: ChildRelation;
}

function renderLink({ person, relation }: Link, t: Translate): Html {
  return renderPersonCard(
    person,
    relation === 'birth' ? undefined : t(`site:relation.${relation}`),
  );
}

/** Lists the person's parents within `families`, birth parents first. */
function listParents(personId: string, families: SiteFamily[], { personsById }: Relatives): Link[] {
  const links: Link[] = [];
  for (const family of families) {
    const childLink = family.children.find(({ childId }) => childId === personId);
    for (const parentId of getPartnerIds(family)) {
      const person = personsById.get(parentId);
      if (childLink && person)
        links.push({ person, relation: getRelationToParent(family, childLink, parentId) });
    }
  }
  links.sort((a, b) => Number(b.relation === 'birth') - Number(a.relation === 'birth'));
  return uniqBy(links, ({ person }) => person.id);
}

function renderUnion(
  personId: string,
  union: SiteFamily,
  { personsById }: Relatives,
  t: Translate,
): Html | undefined {
  const partner = personsById.get(getOtherPartnerId(union, personId) ?? '');
  const childCards: Html[] = [];
  for (const link of union.children) {
    const person = personsById.get(link.childId);
    if (person)
      childCards.push(
        renderLink({ person, relation: getRelationToParent(union, link, personId) }, t),
      );
  }
  if (!partner) return renderSection(t('site:person.children'), renderList('stack', childCards));
  return renderSection(
    t(childCards.length > 0 ? 'site:person.partnerAndChildren' : 'site:person.partner'),
    [renderPersonCard(partner), renderList('children', childCards)],
  );
}

export function renderFamilySections(
  { id }: SitePerson,
  relatives: Relatives,
  t: Translate,
): Html[] {
  const { unions, parentFamilies, parentUnions, personsById } = relatives;
  const parentCards = listParents(id, parentFamilies, relatives).map((link) => renderLink(link, t));
  const siblingCards = listSiblings(id, parentFamilies, parentUnions, personsById).map(
    ({ person, kind }) =>
      renderPersonCard(person, kind === 'full' ? undefined : t(`site:relation.${kind}`)),
  );
  return [
    renderSection(t('site:person.parents'), renderList('stack', parentCards)),
    ...unions.map((union) => renderUnion(id, union, relatives, t)),
    renderSection(t('site:person.siblings'), renderList('stack', siblingCards)),
  ].filter((section) => section !== undefined);
}

/** Renders the person, their parents and their grandparents as nested lists, which the stylesheet joins with lines. */
export function renderAncestorChart(person: SitePerson, relatives: Relatives, t: Translate): Html {
  const families = [...relatives.parentFamilies, ...relatives.grandparentFamilies];
  const renderBranch = (link: Link, generation: number): Html => {
    const parents =
      generation < CHART_GENERATIONS ? listParents(link.person.id, families, relatives) : [];
    const branches = parents.slice(0, 2).map((parent) => renderBranch(parent, generation + 1));
    return html`${renderLink(link, t)}${renderList('parents', branches)}`;
  };
  return html`<div class="chart">${renderBranch({ person, relation: 'birth' }, 1)}</div>`;
}
