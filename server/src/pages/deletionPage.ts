import express, { Router, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { eraseAccount } from '../account/eraseAccount.ts';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  redeemEmailCode,
  sendEmailCode,
  type CodeRequest,
} from '../auth/emailCodes.ts';
import { emailCodeSchema, emailSchema } from '../auth/schemas.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { Language } from '../formula/notation.ts';
import { ApiError, ERROR_STATUSES } from '../http/ApiError.ts';
import { getRequestLanguage } from '../http/language.ts';
import { renderPage } from './renderPage.ts';

const parseFormBody = express.urlencoded({ limit: '4kb' });
const formSchema = z.object({ email: z.string().catch(''), code: emailCodeSchema.catch('') });

interface FormStep {
  /** Shown again, with the error and the typed email, if the submission is refused. */
  formTemplate: string;
  submitForm(request: CodeRequest & { code: string }, language: Language): Promise<void>;
  sendNextPage(response: Response, pageData: Record<string, unknown>): void;
}

function createFormHandler({ formTemplate, submitForm, sendNextPage }: FormStep): RequestHandler {
  return async (request, response) => {
    const form = formSchema.parse(request.body ?? {});
    const pageData = {
      email: form.email.trim(),
      codeLength: CODE_LENGTH,
      minuteCount: CODE_LIFETIME_MINUTES,
    };
    try {
      const { data: email } = emailSchema.safeParse(form.email);
      if (!email) throw new ApiError('invalid', 'email is not an email address');
      await submitForm(
        { email, code: form.code, clientAddress: request.ip ?? '', purpose: 'accountDeletion' },
        getRequestLanguage(request),
      );
      sendNextPage(response, pageData);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const retryMinuteCount = Math.ceil((error.fields.retryAfterSeconds ?? 0) / 60);
      response.status(ERROR_STATUSES[error.code]);
      renderPage(response, formTemplate, { ...pageData, errorCode: error.code, retryMinuteCount });
    }
  };
}

/** Deletes an account without the app, for whoever can read its mailbox. */
export function createDeletionRouter(dependencies: ServerDependencies): Router {
  const requestCode = createFormHandler({
    formTemplate: 'deletionRequest',
    submitForm: (request, language) => sendEmailCode(dependencies, request, language),
    sendNextPage: (response, pageData) => renderPage(response, 'deletionConfirm', pageData),
  });
  const confirmDeletion = createFormHandler({
    formTemplate: 'deletionConfirm',
    submitForm: (request) =>
      redeemEmailCode(dependencies, request, (transaction, { id }) =>
        eraseAccount(transaction, id),
      ),
    // After a redirect, a reload does not submit the consumed code again.
    sendNextPage: (response) => response.redirect(303, '/delete-account/done'),
  });

  return Router()
    .get('/delete-account{/confirm}', (_request, response) => {
      renderPage(response, 'deletionRequest', { email: '' });
    })
    .get('/delete-account/done', (_request, response) => renderPage(response, 'deletionDone', {}))
    .post('/delete-account', parseFormBody, requestCode)
    .post('/delete-account/confirm', parseFormBody, confirmDeletion);
}
