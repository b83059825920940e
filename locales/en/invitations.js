export default {
  invitations: {
    title: 'Invitations',
    none: 'No invitations are waiting',
    noneHelp:
      'A garage or a vehicle’s owner can invite the phone number or e-mail address of this account.',
    by: { phone: 'By phone', email: 'By e-mail' },
    howTheyFindIt:
      'Ask them to sign in to Gari Langu with it and open Account, then Invitations, within {{days}} days.',
    send: 'Invite',
    sent: 'Invitation made',
    waiting: 'Waiting for an answer',
    openUntil: 'Open until {{date}}',
    withdraw: 'Withdraw the invitation to {{contact}}',
    withdrawn: 'Invitation withdrawn',
    declineTitle: 'Decline this invitation?',
    accepted: { mechanic: 'You have joined. Switch between your roles under Account.' },
  },
  notices: {
    invited_mechanic: '{{garage}} invites you to work as its mechanic.',
    invitationAccepted: '{{name}} accepted your invitation.',
    mechanicLeft: '{{name}} has left your garage. Their open jobs have no mechanic now.',
    mechanicLeft_unnamed: 'A mechanic has left your garage. Their open jobs have no mechanic now.',
    mechanicRemoved: 'You are no longer a mechanic at {{name}}.',
    mechanicRemoved_unnamed: 'A garage that you worked at has closed its account.',
  },
  errors: {
    own_contact: 'This is your own. Enter the other person’s.',
    invitation_gone: 'This invitation is no longer open. Ask for a new one.',
    too_many_invitations: 'That is too many invitations for one day. Try again tomorrow.',
    invitations_full: '{{max}} invitations are already waiting. Withdraw one first.',
    mechanics_full: 'A garage can have {{max}} mechanics. Remove one first.',
  },
};
