export default {
  errors: {
    closes_before_opens: 'Closing must be after opening. Write 5 pm as 17:00.',
    slot_longer_than_day: 'A slot must fit in each open day.',
    too_many_services: 'A garage can list up to 40 services.',
    last_service: 'Keep at least one service, so that owners can book.',
  },
};
