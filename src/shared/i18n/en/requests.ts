export const requests = {
  errors: {
    request_cost_required: 'An expense needs a cost. To remove the cost, delete its expense.',
  },
};
