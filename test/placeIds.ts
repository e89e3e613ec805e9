/** ISTAT codes of the municipalities that tests use. */
export const PLACE_IDS = {
  bologna: '037006',
  bolzano: '021008',
  genova: '010025',
  lecce: '075035',
  milano: '015146',
  modena: '036023',
  napoli: '063049',
  roma: '058091',
  trento: '022205',
};
