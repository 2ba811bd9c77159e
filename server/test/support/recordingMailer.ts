/** Keeps each mail in `sentMails` instead of sending it. */
export function createRecordingMailer() {
  const sentMails = [];
  return {
    sentMails,
    sendMail: async (mail) => sentMails.push(mail),
    getLastCode: () => sentMails.at(-1).text.match(/\d{8}/)[0],
  };
}
