id: bargaining
order: 4
title: Bargaining
icon: pricetag
phrases:
  - id: phrase_price
    script: এটার দাম কত?
    english: How much is this?
  - id: phrase_price_per_kilo
    script: এক কেজির দাম কত?
    english: How much is a kilo?
  - id: phrase_just_looking
    script: আমি শুধু একটু দেখছি।
    english: I’m just looking.
  - id: phrase_show_me_that
    script: ওটা একটু দেখাবেন?
    english: Could you show me that one?
  - id: phrase_fixed_price
    script: এখানে কি দরদাম করা যায়?
    english: Can I bargain here?
    note: The answer *êk dam* or *êk dôr* means that prices are fixed.
  - id: phrase_too_expensive
    script: দামটা অনেক বেশি হয়ে যাচ্ছে।
    english: That’s too expensive.
  - id: phrase_lower_the_price
    script: দামটা একটু কমাবেন?
    english: Could you lower the price a little?
  - id: phrase_final_price
    script: শেষ দাম কত, বলুন।
    english: Tell me your final price.
  - id: phrase_discount_for_two
    script: দুটো নিলে কত করে@kore দেবেন?
    english: How much each if I take two?
  - id: phrase_cheaper_one
    script: এর চেয়ে@cheye কম দামের কিছু আছে?
    english: Do you have anything cheaper than this?
  - id: phrase_highest_offer
    script: এর বেশি দিতে পারব না।
    english: I can’t pay more than that.
    note: Name only a price you are ready to pay, since the seller may accept it.
  - id: phrase_write_the_price
    script: দামটা একটু লিখে দেখাবেন?
    english: Could you write the price down for me?
    note: 'Watch the digits: a Bengali four looks like an 8, and a seven like a 9.'
  - id: phrase_try_it_on
    script: এটা একটু ট্রায়াল দিতে পারি?
    english: May I try this on?
  - id: phrase_take_it
    script: ঠিক আছে, এটাই নেব।
    english: All right, I’ll take this one.
  - id: phrase_not_buying
    script: না, লাগবে না। ধন্যবাদ।
    english: No, I don’t need it. Thank you.
  - id: phrase_pay_by_card
    script: কার্ডে টাকা দেওয়া যাবে?
    english: Can I pay by card?
  - id: phrase_have_change
    script: আপনার কাছে <ভাংতি|খুচরো> হবে?
    english: Do you have change?
  - id: phrase_receipt
    script: একটা রসিদ দেবেন?
    english: Could I have a receipt?
