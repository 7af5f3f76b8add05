export const claims = {
  errors: {
    claim_confirmed: 'This claim has already been confirmed.',
    claim_rejected: 'This claim has already been rejected.',
    claim_withdrawn: 'This claim was withdrawn.',
    claim_reference_recorded: 'Its reference is already on a payment of this flat.',
  },
};
