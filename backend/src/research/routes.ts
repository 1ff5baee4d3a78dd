import type { Endpoint } from '@kinbough/core/protocol/endpoint';
import {
  DOWNLOAD_ANCESTRY,
  DOWNLOAD_PARENT_LINKS,
  GET_RECORD,
  GET_RECORD_HINTS,
  SEARCH_RECORDS,
} from '@kinbough/core/protocol/research';
import { SEARCH_TERMS_SCHEMA } from '@kinbough/core/research/search-terms';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { registerRecordsAccountRoutes } from './account-routes';
import { callAsUser } from './accounts';
import type { GedcomxClient } from './gedcomx-client';

/** Relays calls to the records database. Neither the queries nor the replies are stored. */
export function registerResearchRoutes(router: Router, context: ServerContext): void {
  function addRelay<Input, Output>(
    endpoint: Endpoint<Input, Output>,
    callService: (client: GedcomxClient, input: Input) => Promise<NoInfer<Output>>,
  ): void {
    router.addRoute(endpoint, (input, { userId }, { log }) =>
      callAsUser(context, { userId, log }, (client) => callService(client, input)),
    );
  }

  registerRecordsAccountRoutes(router, context);
  addRelay(SEARCH_RECORDS, (client, { person, offset, isStrict }) =>
    client.searchPersons(SEARCH_TERMS_SCHEMA.json().validateSync(person), offset, isStrict),
  );
  addRelay(GET_RECORD, (client, { externalId }) => client.getRecord(externalId));
  addRelay(GET_RECORD_HINTS, (client, { externalId }) => client.getHints(externalId));
  addRelay(DOWNLOAD_ANCESTRY, (client, { externalId, generationCount }) =>
    client.getAncestry(externalId, generationCount),
  );
  addRelay(DOWNLOAD_PARENT_LINKS, (client, { externalIds }) => client.getParentLinks(externalIds));
}
