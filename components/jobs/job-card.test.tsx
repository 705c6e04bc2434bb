import { screen } from '@testing-library/react-native';

import { JobCard } from '@/components/jobs/job-card';
import { createJob } from '@/dev/testing/jobs';
import { renderScreen } from '@/dev/testing/render';

const job = createJob();

it("shows the employer's hire rate", () => {
  renderScreen(<JobCard job={job} />, { user: null });

  expect(screen.getByText(/معدل التوظيف.*75%/)).toBeOnTheScreen();
});

it('omits the hire rate of an employer who has none', () => {
  const employer = { ...job.employer, hire_rate_percent: null };

  renderScreen(<JobCard job={{ ...job, employer }} />, { user: null });

  expect(screen.queryByText(/معدل التوظيف/)).toBeNull();
});
