export const files = {
  sources: {
    camera: 'फ़ोटो लें',
    library: 'गैलरी',
    pdf: 'PDF',
  },
  tapToView: 'देखने के लिए टैप करें',
  tapToOpenPdf: 'PDF · खोलने या भेजने के लिए टैप करें',
  uploading: 'अपलोड हो रहा है, {{percentage}}%',
  downloading: 'डाउनलोड हो रहा है, {{percentage}}%',
  uploadUnfinished: 'अपलोड पूरा होने दें या फ़ाइल हटाएँ।',
  retryUpload: 'फिर अपलोड करें',
  remove: 'फ़ाइल हटाएँ',
  denied: 'निलयम को कैमरा या फ़ोटो की अनुमति नहीं है। बिना फ़ोटो सेव करें, या सेटिंग में अनुमति दें।',
  pickFailed: 'इस फ़ोन पर यह नहीं हो पाया। दूसरा तरीका आज़माएँ।',
  zoomIn: 'बड़ा करें',
  zoomOut: 'छोटा करें',
};
