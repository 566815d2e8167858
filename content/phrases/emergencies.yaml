id: emergencies
order: 1
title: Emergencies
icon: alert-circle
phrases:
  - id: phrase_help_danger
    script: বাঁচান! আমি বিপদে পড়েছি।
    english: Help! I’m in danger.
    note: To shout for help, the cry everyone knows is *bãchao!*
  - id: phrase_please_help
    script: দয়া করে আমাকে সাহায্য করুন।
    english: Please help me.
  - id: phrase_call_ambulance
    script: দয়া করে এক্ষুনি অ্যাম্বুলেন্স ডাকুন।
    english: Please call an ambulance right now.
    note: The emergency number is 999 in Bangladesh and 112 in India.
  - id: phrase_call_police
    script: দয়া করে পুলিশ ডাকুন।
    english: Please call the police.
    note: The emergency number is 999 in Bangladesh and 112 in India.
  - id: phrase_call_999
    script: খুব বিপদ! দয়া করে ৯৯৯ নম্বরে ফোন করুন।
    english: It’s an emergency! Please call 999. (Bangladesh)
    note: One free number reaches the police, fire and ambulance services.
  - id: phrase_call_112
    script: খুব বিপদ! দয়া করে ১১২ নম্বরে ফোন করুন।
    english: It’s an emergency! Please call 112. (India)
    note: In West Bengal, 100 also reaches the police and 101 the fire department.
  - id: phrase_take_me_to_hospital
    script: আমাকে এক্ষুনি হাসপাতালে নিয়ে চলুন।
    english: Take me to a hospital right now.
  - id: phrase_cannot_breathe
    script: আমার শ্বাস নিতে কষ্ট হচ্ছে।
    english: I’m having trouble breathing.
  - id: phrase_chest_pain
    script: আমার বুকে খুব ব্যথা হচ্ছে।
    english: I’m having severe chest pain.
  - id: phrase_allergic_reaction
    script: আমার অ্যালার্জির মারাত্মক রিঅ্যাকশন হচ্ছে। আমি মারা যেতে পারি। এক্ষুনি অ্যাম্বুলেন্স ডাকুন।
    english: I’m having a severe allergic reaction. I could die. Call an ambulance right now.
    note: If you carry an epinephrine auto-injector, use it at once, and still get to a hospital.
  - id: phrase_someone_unconscious
    script: একজন অজ্ঞান হয়ে গেছেন। তাড়াতাড়ি আসুন!
    english: Someone is unconscious. Come quickly!
  - id: phrase_heavy_bleeding
    script: অনেক রক্ত পড়ছে, বন্ধ হচ্ছে না।
    english: It’s bleeding heavily and won’t stop.
  - id: phrase_accident
    script: একটা দুর্ঘটনা ঘটেছে। দয়া করে সাহায্য করুন।
    english: There’s been an accident. Please help.
  - id: phrase_fire
    script: আগুন লেগেছে! <ফায়ার সার্ভিসকে|দমকলে> খবর দিন@dewa।
    english: There’s a fire! Call the fire department.
  - id: phrase_child_missing
    script: আমার বাচ্চাকে খুঁজে পাচ্ছি না।
    english: I can’t find my child.
  - id: phrase_stop_bothering_me
    script: আমাকে বিরক্ত করবেন না।
    english: Stop bothering me.
    note: Say it loudly enough for the people around you to hear.
  - id: phrase_bag_stolen
    script: আমার ব্যাগ চুরি হয়ে গেছে।
    english: My bag has been stolen.
  - id: phrase_passport_lost
    script: আমার পাসপোর্ট হারিয়ে গেছে।
    english: I’ve lost my passport.
    note: Report it at a police station, where the written record is called a GD, for “general diary.”
  - id: phrase_nearest_police_station
    script: সবচেয়ে কাছের থানা কোথায়?
    english: Where is the nearest police station?
  - id: phrase_contact_embassy
    script: আমি আমার দেশের দূতাবাসের <সাথে|সঙ্গে> যোগাযোগ করতে চাই।
    english: I want to contact my country’s embassy.
  - id: phrase_use_your_phone
    script: আপনার ফোনটা একটু ব্যবহার করতে পারি? খুব জরুরি।
    english: May I use your phone? It’s very urgent.
