import { Router } from 'express';
import { presentConversion } from '../conversions/presentation.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { TARGET_NAMES } from '../formula/dialect.ts';
import { ApiError } from '../http/ApiError.ts';
import { findSharedConversion } from '../sharing/shareRepository.ts';
import { groupArguments } from './argumentGroups.ts';
import { getRequestNotation, listNotationChoices } from './notationChoices.ts';
import { renderPage } from './renderPage.ts';

export function createSharedFormulaRouter(dependencies: ServerDependencies): Router {
  return Router().get('/s/:slug', async (request, response) => {
    const { slug } = request.params;
    response.setHeader('X-Robots-Tag', 'noindex');
    const storedConversion = await findSharedConversion(dependencies.database, slug);
    if (!storedConversion) throw new ApiError('not_found', 'slug is unknown or revoked');

    const notation = getRequestNotation(request);
    const conversion = presentConversion(storedConversion, notation);
    renderPage(response, 'sharedFormula', {
      conversion,
      programName: TARGET_NAMES[conversion.target],
      formulaParts: groupArguments(conversion.tokens),
      choices: listNotationChoices(notation),
      publicUrl: dependencies.getPublicUrl(request),
      slug,
      appDownloadUrl: dependencies.site.appDownloadUrl,
    });
  });
}
