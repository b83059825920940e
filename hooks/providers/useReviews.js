import { byEditing } from '../../utils/corrections.js';
import { useServerCreate, useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';

const refreshOn = ['review.updated'];
const invalidates = ['/reviews', '/providers', '/garages', '/drivers'];

export const useReviewsOf = (providerId, limit = 20) =>
  useServerList('/reviews', { params: { providerId, limit }, refreshOn });

/** The query, with `review`: mine of this job, if I wrote one. */
export function useMyReview({ subjectType, subjectId }) {
  const query = useServerQuery('/reviews', { params: { subjectType, subjectId }, refreshOn });
  return { ...query, review: query.data?.items[0] };
}

const toEdit = ({ id, ...body }) => ({ method: 'patch', path: `/reviews/${id}`, body });

export const useEditReview = () => useServerMutation(toEdit, { invalidates }).mutateAsync;
export const useAddReview = () =>
  useServerCreate('/reviews', { invalidates, correct: () => byEditing() }).mutateAsync;

export const useReportReview = (id) =>
  useServerMutation((body) => ({ path: `/reviews/${id}/report`, body })).mutateAsync;
