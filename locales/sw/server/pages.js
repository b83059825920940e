export default {
  pages: { gone: 'Kiungo hiki hakifungui chochote. Hakikisha ni kizima, au omba kipya.' },
};
