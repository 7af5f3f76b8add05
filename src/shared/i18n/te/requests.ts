export const requests = {
  errors: {
    request_cost_required: 'ఖర్చుకు మొత్తం అవసరం. మొత్తాన్ని తీసేయాలంటే ఆ ఖర్చును తొలగించండి.',
  },
};
