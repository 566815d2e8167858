id: guest
order: 6
title: Being a guest
icon: home
phrases:
  - id: phrase_may_i_come_in
    script: ভেতরে আসতে পারি?
    english: May I come in?
  - id: phrase_shoes
    script: <জুতা|জুতো> কোথায় খুলব?
    english: Where should I take off my shoes?
    note: Most homes leave outdoor shoes at the door, so ask before you step in.
  - id: phrase_sorry_late
    script: দুঃখিত, আসতে একটু দেরি হয়ে গেল।
    english: Sorry I’m a little late.
  - id: phrase_thanks_for_inviting
    script: <দাওয়াত দেওয়ার|নেমন্তন্ন করার> জন্য অনেক ধন্যবাদ।
    english: Thank you so much for inviting me.
  - id: phrase_brought_sweets
    script: আপনাদের জন্য একটু মিষ্টি এনেছি।
    english: I’ve brought some sweets for you all.
    note: A box of sweets is the usual thing to bring, and “a little” is said however big it is.
  - id: phrase_how_is_family
    script: বাড়ির সবাই ভালো আছেন তো?
    english: Is everyone in the family well?
  - id: phrase_what_to_call_you
    script: আপনাকে কী বলে@bole ডাকব?
    english: What should I call you?
    note: Elders are not called by name alone, so expect to be given a family term.
  - id: phrase_lovely_home
    script: আপনাদের <বাসাটা|বাড়িটা> খুব সুন্দর।
    english: Your home is lovely.
  - id: phrase_no_trouble
    script: আমার জন্য ব্যস্ত হবেন না।
    english: Please don’t go to any trouble for me.
  - id: phrase_wash_hands
    script: হাতটা কোথায় ধোব?
    english: Where can I wash my hands?
    note: Wash before and after the meal, and eat with your right hand.
  - id: phrase_eat_with_us
    script: আপনিও আমাদের <সাথে|সঙ্গে> খেতে বসুন।
    english: Please sit and eat with us too.
    note: Hosts often serve their guests first and eat afterward, so don’t be hurt by a no.
  - id: phrase_cooking_is_wonderful
    script: রান্না খুব ভালো হয়েছে।
    english: The food is delicious.
  - id: phrase_just_a_little
    script: অল্প একটু দিন@dewa।
    english: Just a little, please.
    note: Start small, because you will be offered more.
  - id: phrase_full
    script: পেট ভরে@bhore গেছে, আর খেতে পারব না।
    english: I’m full. I can’t eat any more.
    note: Hold a hand over your plate as you say it, and expect to say it twice.
  - id: phrase_offer_help
    script: আমি কি একটু সাহায্য করতে পারি?
    english: Can I give you a hand?
  - id: phrase_photo_together
    script: আপনাদের <সাথে|সঙ্গে> একটা ছবি তুলতে পারি?
    english: May I take a photo with you all?
  - id: phrase_lovely_visit
    script: আপনাদের এখানে এসে খুব ভালো লাগল।
    english: I’ve really enjoyed visiting you.
  - id: phrase_take_leave
    script: আজ তাহলে আসি@ashi_goodbye। ভালো থাকবেন।
    english: I’ll be going, then. Take care.
    note: '*ashi* is literally “I come,” which sounds kinder than “I’m going.”'
