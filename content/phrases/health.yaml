id: health
order: 2
title: Health and allergies
icon: medkit
phrases:
  - id: phrase_need_doctor
    script: আমার ডাক্তার দেখানো দরকার।
    english: I need to see a doctor.
  - id: phrase_nearest_pharmacy
    script: কাছাকাছি ওষুধের দোকান কোথায় আছে?
    english: Where is there a pharmacy nearby?
  - id: phrase_allergy_peanuts
    script: আমার চিনাবাদামে অ্যালার্জি আছে। চিনাবাদামের তেলও খেতে পারি না।
    english: I’m allergic to peanuts. I can’t have peanut oil either.
    note: Peanuts are usually just called *badam*, and they turn up in puffed-rice snacks, fried snack mixes and samosa fillings.
  - id: phrase_allergy_all_nuts
    script: আমার সব রকম বাদামে অ্যালার্জি আছে। কাজু আর পেস্তাও খেতে পারি না।
    english: I’m allergic to all nuts. I can’t have cashews or pistachios either.
    note: Nut pastes thicken korma and other rich gravies, where you can’t see them.
  - id: phrase_allergy_prawns
    script: আমার চিংড়ি মাছে অ্যালার্জি আছে।
    english: I’m allergic to prawns (shrimp).
    note: Ask about vegetable dishes and mashes too, since small or dried shrimp often flavor them.
  - id: phrase_allergy_shellfish
    script: আমার চিংড়ি, কাঁকড়া, ঝিনুক আর শামুকে অ্যালার্জি আছে।
    english: 'I’m allergic to shellfish: prawns, crab, clams and snails.'
    note: Bengali has no everyday word for shellfish, so this names each kind.
  - id: phrase_allergy_fish
    script: আমার মাছে অ্যালার্জি আছে। মাছের ঝোলও খেতে পারি না।
    english: I’m allergic to fish. I can’t have the sauce from a fish curry either.
    note: Dal and vegetables are sometimes cooked with fish head, or in oil that fish was fried in.
  - id: phrase_allergy_egg
    script: আমার ডিমে অ্যালার্জি আছে। ডিম দেওয়া কোনো খাবার খেতে পারি না।
    english: I’m allergic to eggs. I can’t eat anything made with egg.
    note: Cutlets and other crumbed snacks are often dipped in egg before frying.
  - id: phrase_allergy_milk
    script: আমার দুধে অ্যালার্জি আছে। দই, ঘি, মাখন, ছানা, পনির বা দুধ দেওয়া কোনো খাবার খেতে পারি না।
    english: I’m allergic to milk. I can’t have yogurt, ghee, butter, curd cheese, paneer or anything made with milk.
    note: Most Bengali sweets are made from milk, and biryani usually has both ghee and yogurt.
  - id: phrase_allergy_mustard
    script: আমার <সরিষায়|সর্ষেতে> অ্যালার্জি আছে। <সরিষার|সর্ষের> তেলও খেতে পারি না।
    english: I’m allergic to mustard. I can’t have mustard oil either.
    note: Mustard oil is an everyday cooking fat, and it also goes raw into mashes and street snacks.
  - id: phrase_allergy_wheat
    script: আমার গমে অ্যালার্জি আছে। আটা, ময়দা বা সুজির কোনো খাবার খেতে পারি না।
    english: I’m allergic to wheat. I can’t eat anything made of whole-wheat flour, white flour or semolina.
    note: This covers wheat only; to avoid gluten, also ask about barley, *jôb*, and asafetida, *hing*, which is often mixed with wheat flour.
  - id: phrase_allergy_severe
    script: আমার অ্যালার্জি খুব মারাত্মক। যে খাবারে অ্যালার্জি আছে, সেটা একটু খেলেও@khawa আমি মারা যেতে পারি।
    english: My allergy is very severe. If I eat even a little of the food I’m allergic to, I could die.
    note: Show this after naming the food, because *êlarji* alone often suggests a mild itch.
  - id: phrase_allergy_penicillin
    script: আমার পেনিসিলিনে অ্যালার্জি আছে। আমাকে পেনিসিলিন জাতীয় কোনো ওষুধ দেবেন না।
    english: I’m allergic to penicillin. Don’t give me any penicillin-type medicine.
  - id: phrase_diabetes
    script: আমার ডায়াবেটিস আছে।
    english: I have diabetes.
  - id: phrase_low_blood_sugar
    script: আমার ডায়াবেটিস আছে, সুগার কমে@kome গেছে। তাড়াতাড়ি চিনি@chini বা মিষ্টি কিছু দিন@dewa।
    english: I have diabetes and my blood sugar is low. Quick, give me sugar or something sweet.
  - id: phrase_asthma
    script: আমার হাঁপানি আছে।
    english: I have asthma.
  - id: phrase_need_inhaler
    script: আমার হাঁপানির টান উঠেছে। এক্ষুনি ইনহেলার দরকার।
    english: I’m having an asthma attack. I need an inhaler right now.
  - id: phrase_pregnant
    script: আমি গর্ভবতী।
    english: I’m pregnant.
    note: This is the plain medical word; in conversation many people use the English “pregnant.”
  - id: phrase_medicine_in_pregnancy
    script: আমি গর্ভবতী। এই ওষুধটা কি আমার জন্য নিরাপদ?
    english: I’m pregnant. Is this medicine safe for me?
  - id: phrase_fever
    script: আমার জ্বর হয়েছে।
    english: I have a fever.
    note: Dengue is common during and after the rains, so have a fever checked early.
  - id: phrase_stomach_pain
    script: আমার পেট ব্যথা করছে।
    english: My stomach hurts.
  - id: phrase_diarrhea_and_vomiting
    script: আমার পাতলা পায়খানা আর বমি হচ্ছে।
    english: I have diarrhea and I’m vomiting.
  - id: phrase_rehydration_salts
    script: এক প্যাকেট <খাবার স্যালাইন|ওআরএস> দেবেন?
    english: Could I have a packet of oral rehydration salts?
  - id: phrase_dog_bite
    script: আমাকে কুকুরে কামড়েছে। জলাতঙ্কের টিকা দরকার।
    english: I’ve been bitten by a dog. I need the rabies vaccine.
    note: Wash the bite with soap and running water for 15 minutes, and go to a hospital right away.
  - id: phrase_medicine_dose
    script: এই ওষুধটা দিনে কতবার খেতে হবে?
    english: How many times a day should I take this medicine?
