const OWNER_NAMES = `K. Srinivas, Meera Nair, Anita Rao, Imran Ali, P. Lakshmi, Rohit Verma,
  S. Joseph, Farida Begum, V. Ramana Murthy, Gurpreet Singh, Kavitha Reddy, Arjun Deshpande,
  N. Padmavathi, Sanjay Gupta, Mary Thomas, B. Venkatesh, Pooja Agarwal, Syed Mansoor,
  T. Anuradha, Nikhil Joshi, Ch. Ravi Kumar, Sneha Kulkarni, G. Madhavi, Abdul Kareem,
  Deepak Sharma, Y. Sailaja, Priya Iyer, M. Narasimha Rao, Amit Banerjee, Divya Menon,
  D. Prasad, Ritu Jain, Suresh Pillai, A. Bhavani, Vikram Patel, Nasreen Sultana,
  J. Harish, Shalini Mishra, R. Kiran, Latha Krishnan`.split(/,\s*/);

const FLOORS = [1, 2, 3, 4, 5];
const UNITS = [1, 2, 3, 4];

/** 40 flats. Phone numbers count up from +91 90000 00101. */
export const LAKE_VIEW_FLATS = ['A', 'B']
  .flatMap(blockName =>
    FLOORS.flatMap(floor => UNITS.map(unit => ({ blockName, number: `${floor}0${unit}` }))),
  )
  .map((flat, index) => ({
    ...flat,
    ownerName: OWNER_NAMES[index] ?? null,
    ownerPhone: `+919000000${101 + index}`,
    isOwnFlat: index === 0,
  }));
