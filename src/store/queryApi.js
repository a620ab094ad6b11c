import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { explain } from '../i18n/AppError.js';

/** Makes a query function of `read(app, argument, dispatch)`. */
export const reading =
  (read) =>
  async (argument, { extra, dispatch }) => {
    try {
      return { data: await read(extra.app, argument, dispatch) };
    } catch (error) {
      extra.app.log.error('query', error);
      return { error: explain(error) };
    }
  };

// The database is the record, so nothing is kept once it leaves the screen.
export const createQueryApi = (options) =>
  createApi({ baseQuery: fakeBaseQuery(), keepUnusedDataFor: 0, ...options });
