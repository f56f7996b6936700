// Cost items that recur across trades. A service lists them in shorthand, as in
// `costs: { travel, vat }`, so the names here are permanent keys in stored quotes.

export const vat = '부가세 | VAT';
export const travel = '출장비 | Call-out fee';
export const parking = '주차비 | Parking';
export const tolls = '통행료 | Tolls';
export const waiting = '대기료 | Waiting time';
export const afterHours = '야간·휴일 할증 | Night and holiday surcharge';
export const insurance = '파손 보험 | Damage cover';

export const ladderTruck = '사다리차 | Ladder truck';
export const stairs = '계단 작업 | Carrying by stairs';
export const helper = '추가 인력 | Extra worker';
export const dismantling = '분해·조립 | Dismantling and reassembly';
export const wrapping = '포장재 | Packing materials';
export const disposal = '폐기물 처리 | Waste disposal';

export const materials = '자재비 | Materials';
export const parts = '부품비 | Parts';
export const product = '제품값 | The product itself';
export const removal = '기존 것 철거 | Removing the old one';
export const drilling = '벽 타공 | Drilling';
export const wiring = '전기 배선 | Wiring';
export const height = '고소 작업 | Work at height';
export const protection = '보양 작업 | Protecting surfaces';
export const makingGood = '마감 복구 | Making good';
export const diagnosis = '점검비 | Inspection fee';
export const warranty = '하자 보수 | Warranty repairs';
export const revisit = '재방문 | Return visit';
export const supplies = '약품·소모품 | Chemicals and supplies';

export const revisions = '수정 작업 | Revisions';
export const sourceFiles = '원본 파일 | Source files';
export const licences = '폰트·이미지 사용료 | Font and image licences';
export const rush = '급행료 | Rush fee';

export const trial = '체험 수업 | Trial lesson';
export const books = '교재비 | Books';
export const fare = '교통비 | Travel';
export const makeUp = '보강 수업 | Make-up lessons';
export const marking = '첨삭 | Written feedback';
export const venue = '장소 이용료 | Venue fee';
export const equipment = '장비 대여 | Equipment hire';

export const review = '자료 검토 | Reviewing documents';
export const drafting = '서면 작성 | Drafting';
export const officialFees = '인지대·관납료 | Official fees';
export const report = '보고서 | Written report';
export const followUp = '후속 상담 | Follow-up advice';
