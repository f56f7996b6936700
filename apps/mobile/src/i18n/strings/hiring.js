export default {
  deal: {
    terms: {
      service: ['서비스', 'Service'],
      schedule: ['일정', 'When'],
      included: ['포함', 'Included'],
      excluded: ['미포함', 'Not included'],
      price: ['금액', 'Price'],
    },
    hire: {
      label: ['고용하기', 'Hire'],
      title: ['{{name}} 전문가를 고용할까요?', 'Hire {{name}}?'],
      message: [
        '이 견적으로 확정되고, 다른 견적은 모두 마감돼요. 비용은 전문가에게 직접 내요.',
        'This fixes the quote and declines any others. You pay the professional directly.',
      ],
      done: ['고용했어요. 채팅으로 일정을 맞춰 보세요.', 'Hired. Settle the details in chat.'],
    },
    decline: {
      label: ['거절하기', 'Decline'],
      title: ['{{name}} 견적을 거절할까요?', 'Decline the quote from {{name}}?'],
      message: [
        '대화가 종료되고 되돌릴 수 없어요. 빈자리에는 다른 견적을 받을 수 있어요.',
        'This closes the chat for good, and makes room for another quote.',
      ],
      done: ['견적을 거절했어요.', 'Quote declined.'],
    },
    withdraw: {
      label: ['철회하기', 'Withdraw'],
      title: ['견적을 철회할까요?', 'Withdraw your quote?'],
      message: [
        '대화가 종료되고, 이 요청에는 다시 견적을 보낼 수 없어요. 금액이나 내용만 바꾸려면 견적을 수정해 주세요.',
        'The chat closes, and you cannot quote on this request again. To change the price or note, revise the quote instead.',
      ],
      done: ['견적을 철회했어요.', 'Quote withdrawn.'],
    },
    askToComplete: {
      label: ['완료 요청하기', 'Ask to complete'],
      title: ['작업을 마치셨나요?', 'Is the work finished?'],
      message: [
        '고객에게 완료 확인을 부탁할게요. 고객이 확인하면 완료한 작업에 더해져요.',
        'We will ask the customer to confirm. It then counts among your completed jobs.',
      ],
      done: ['고객에게 완료 확인을 요청했어요.', 'We have asked the customer.'],
    },
    complete: {
      label: ['작업 완료하기', 'Mark as completed'],
      title: ['작업이 끝났나요?', 'Is the work finished?'],
      message: [
        '완료하면 되돌릴 수 없고, 후기를 남길 수 있어요.',
        'This cannot be undone. You can then write a review.',
      ],
      done: ['작업을 완료했어요.', 'Job completed.'],
    },
    cancel: {
      label: ['요청 취소하기', 'Cancel request'],
      title: ['요청을 취소할까요?', 'Cancel this request?'],
      message: [
        '받은 견적이 모두 마감되고, 새 견적도 오지 않아요.',
        'Any quotes are declined, and no more will come.',
      ],
      message_in_progress: [
        '고용한 전문가에게 취소를 알릴게요. 되돌릴 수 없으니 먼저 채팅으로 상의해 주세요.',
        'The professional you hired will be told. This cannot be undone, so talk to them first.',
      ],
      done: ['요청을 취소했어요.', 'Request cancelled.'],
    },
  },
  quoteSheet: {
    send: ['견적 보내기', 'Send a quote'],
    revise: ['견적 수정', 'Revise quote'],
    sendAndChat: ['보내고 채팅 시작', 'Send and start chatting'],
    sendRevision: ['수정한 견적 보내기', 'Send the revised quote'],
    price: {
      total: ['예상 금액', 'Estimated price'],
      hour: ['시간당 예상 금액', 'Estimated price an hour'],
      visit: ['1회 예상 금액', 'Estimated price a session'],
      item: ['개당 예상 금액', 'Estimated price each'],
      day: ['하루 예상 금액', 'Estimated price a day'],
      month: ['월 예상 금액', 'Estimated price a month'],
    },
    won: ['원', 'won'],
    noPrice: ['비워 두면 ‘상담 후 결정’으로 보여요.', 'Left empty, it reads “After consultation”.'],
    priceExample: ['예: 350,000 또는 35만', 'For example 350,000'],
    includes: ['금액에 포함된 항목', 'Included in the price'],
    includesHint: [
      '고르지 않은 항목은 고객에게 ‘미포함’으로 보여요.',
      'The customer sees the rest as not included.',
    ],
    note: ['견적 메시지', 'Note to the customer'],
    noteExample: [
      '작업 방법, 걸리는 시간, 가능한 일정을 알려 주세요.',
      'How you would do it, how long it takes and when you can come.',
    ],
    discardTitle: ['작성 중인 내용을 버릴까요?', 'Discard what you typed?'],
    discard: ['버리기', 'Discard'],
    keep: ['계속 쓰기', 'Keep writing'],
  },
};
