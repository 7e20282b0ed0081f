import { createRequiredContext } from '../../../hooks/createRequiredContext';

/** The hook returns a function that opens a COLREGs paragraph, such as `Rule 19(d)`, in a sheet. */
export const [OpenCitationProvider, useOpenCitation] =
  createRequiredContext<(citedRef: string) => void>('Citation');
