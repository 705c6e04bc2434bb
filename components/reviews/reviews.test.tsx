import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ContractReviews as ContractReviewsSection } from '@/components/reviews/contract-reviews';
import { ProfileReviews } from '@/components/reviews/profile-reviews';
import { RateContractScreen } from '@/components/reviews/rate-contract-screen';
import { ReviewCard } from '@/components/reviews/review-card';
import { apiServer, createErrorResponse, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { ContractReviews, Review } from '@/repositories/review-repository';

const REVIEWS_PATH = '/contracts/{contract_id}/reviews';
const PERSON = { id: 'user-2', name: 'خالد', country: 'SA', avatar_url: '', is_verified: false };
const REVIEW: Review = {
  id: 'review-1',
  author: PERSON,
  author_role: 'employer',
  is_author_deleted: false,
  job_title: 'هوية مقهى',
  stars: 4,
  comment: 'عمل متقن',
  created_at: '2027-01-10T09:00:00Z',
};
const HIDDEN_REVIEW = { ...REVIEW, is_hidden: true, is_removed: false };

function serveReviews(overrides: Partial<ContractReviews> = {}): ContractReviews {
  const reviews: ContractReviews = {
    job_title: 'هوية مقهى',
    target: PERSON,
    target_role: 'employer',
    closes_at: '2027-01-24T09:00:00Z',
    written: null,
    received: null,
    allowed_actions: ['rate'],
    ...overrides,
  };
  apiServer.use(http.get(REVIEWS_PATH, ({ response }) => response(200).json(reviews)));
  return reviews;
}

function serveSubmission() {
  const recordBody = jest.fn();
  apiServer.use(
    http.post(REVIEWS_PATH, async ({ request, response }) => {
      recordBody(await request.json());
      return response(201).json(serveReviews({ written: HIDDEN_REVIEW, allowed_actions: [] }));
    }),
  );
  return recordBody;
}

describe('the rating form', () => {
  beforeEach(() => {
    serveReviews();
    renderScreen(<RateContractScreen contractId="contract-1" />);
  });

  async function sendReview() {
    fireEvent.press(await screen.findByRole('radio', { name: /^4 من 5/ }));
    fireEvent.changeText(screen.getByLabelText(/تعليقك/), 'عمل متقن');
    await pressButton(i18n.t('reviews.submit'));
    await pressButton(i18n.t('reviews.confirm'));
  }

  it('announces only the chosen star as checked', async () => {
    fireEvent.press(await screen.findByRole('radio', { name: /^3 من 5/ }));

    expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(
      '3 من 5: جيدة',
    );
  });

  it('requires stars', async () => {
    await pressButton(i18n.t('reviews.submit'));

    expect(await screen.findByRole('alert', { name: i18n.t('reviews.chooseStars') })).toBeVisible();
  });

  it('sends the stars and the comment', async () => {
    const recordBody = serveSubmission();

    await sendReview();

    await screen.findByText(i18n.t('reviews.sent'));
    expect(recordBody).toHaveBeenCalledWith({ stars: 4, comment: 'عمل متقن' });
  });

  it('says when a sent review will be published', async () => {
    serveSubmission();

    await sendReview();

    expect(await screen.findByText(/يُنشر حين يصل تقييم.*24 يناير/)).toBeVisible();
  });

  it('keeps the comment when the server fails', async () => {
    apiServer.use(http.post(REVIEWS_PATH, () => createErrorResponse(500, 'error')));

    await sendReview();

    await screen.findByText(i18n.t('common.errors.error'));
    expect(screen.getByDisplayValue('عمل متقن')).toBeOnTheScreen();
  });

  it('cannot be sent offline', async () => {
    await screen.findByText(i18n.t('reviews.submit'));

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: i18n.t('reviews.submit') })).toBeDisabled();
  });
});

it.each([
  ['2027-01-02T09:00:00Z', /انتهت مهلة التقييم/],
  [null, /بعد اكتمال العقد/],
])('says why rating is unavailable when closes_at is %s', async (closes_at, expected) => {
  serveReviews({ closes_at, allowed_actions: [] });

  renderScreen(<RateContractScreen contractId="contract-1" />);

  expect(await screen.findByText(expected)).toBeVisible();
});

it('tells the author that their review was removed', async () => {
  serveReviews({ written: { ...REVIEW, is_hidden: false, is_removed: true }, allowed_actions: [] });

  renderScreen(<ContractReviewsSection contractId="contract-1" />);

  expect(await screen.findByText(i18n.t('reviews.removed'))).toBeVisible();
});

describe("a profile's reviews", () => {
  beforeEach(() => {
    const reviews = ['a', 'b', 'c', 'd'].map((id) => ({ ...REVIEW, id }));
    apiServer.use(http.get('/reviews', () => createPageResponse(reviews)));
    const rating = { rating_avg: 4.3, rating_count: 4, rating_distribution: [0, 0, 0, 3, 1] };
    renderScreen(<ProfileReviews userId="user-1" role="freelancer" rating={rating} />);
  });

  it('labels each bar with its count', async () => {
    expect(await screen.findByLabelText('4 من 5: 3 تقييمات')).toBeVisible();
  });

  it('links to the full list beyond three reviews', async () => {
    await pressButton(i18n.t('reviews.showAll'));

    expect(getCurrentHref()).toMatch(/^\/reviews\?.*userId=user-1/);
  });
});

it("opens the author's profile in the role in which they wrote", () => {
  renderScreen(<ReviewCard review={REVIEW} />);

  fireEvent.press(screen.getByRole('link'));

  expect(getCurrentHref()).toBe('/employers/user-2');
});

it('has no profile link when the author is deleted', () => {
  renderScreen(<ReviewCard review={{ ...REVIEW, is_author_deleted: true }} />);

  expect(screen.getByText(/خالد/)).toBeVisible();
  expect(screen.queryByRole('link')).toBeNull();
});
