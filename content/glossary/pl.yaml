chart-datum: Zero mapy. Poziom, od którego mierzy się głębokości i wysokości osuchów na mapie. Na mapach Admiralicji zwykle bliski najniższemu pływowi astronomicznemu.
drying-height: Wysokość osuchu. Wysokość nad zerem mapy obiektu, który pływ zakrywa i odsłania. Na mapie jest podkreślona.
lowest-astronomical-tide: Najniższy pływ astronomiczny. Najniższy przewidywany poziom wody przy przeciętnej pogodzie i dowolnym położeniu Słońca i Księżyca.
spring-tide: Pływ syzygijny. Pływ o dużym skoku i silnych prądach, występujący dzień lub dwa po nowiu i pełni.
neap-tide: Pływ kwadraturowy. Pływ o małym skoku i słabych prądach, występujący krótko po pierwszej i ostatniej kwadrze Księżyca.
tidal-stream: Prąd pływowy. Poziomy ruch wody wywołany pływem. Opisuje go kierunek, w którym płynie, oraz prędkość.
set: Kierunek prądu. Kierunek, w którym płynie prąd stały lub pływowy, podawany w stopniach od północy rzeczywistej.
leeway: Dryf. Kąt między kursem statku a jego drogą po wodzie, powstający, gdy wiatr spycha statek w bok.
dead-reckoning: Pozycja zliczona. Wyznaczona z kursu i drogi przebytej od ostatniej pozycji obserwowanej, bez uwzględnienia prądu i dryfu.
estimated-position: Pozycja prawdopodobna. Pozycja zliczona poprawiona o dryf oraz znos od prądu pływowego lub stałego.
running-fix: Pozycja z namiarów niejednoczesnych. Wyznaczona z dwóch linii pozycyjnych z różnych chwil przez przesunięcie pierwszej wzdłuż drogi statku.
cocked-hat: Trójkąt błędów. Mały trójkąt powstający, gdy trzy linie pozycyjne nie przecinają się w jednym punkcie. Duży ostrzega o błędzie.
transit: Nabieżnik. Dwa stałe obiekty z mapy widziane w jednej linii. Daje dokładną linię pozycyjną i pozwala sprawdzić kompas.
clearing-bearing: Namiar bezpieczeństwa. Zaplanowany graniczny namiar na obiekt z mapy. Pozostając po jego bezpiecznej stronie, statek omija niebezpieczeństwo.
variation: Deklinacja magnetyczna. Kąt między północą rzeczywistą a magnetyczną w danym miejscu. Jest podana na mapie i powoli zmienia się z czasem.
deviation: Dewiacja. Kąt między północą magnetyczną a kompasową, wywołany własnym magnetyzmem statku. Zmienia się wraz z kursem.
course-to-steer: Kurs do sterowania. Kurs, który prowadzi po zaplanowanej drodze po uwzględnieniu prądu pływowego, prądu stałego i dryfu.
nautical-mile: Mila morska. Jednostka odległości na morzu równa 1852 metrom, czyli niemal dokładnie jednej minucie szerokości geograficznej.
rhumb-line: Loksodroma. Linia przecinająca wszystkie południki pod tym samym kątem. Na mapie Merkatora jest prostą.
great-circle: Koło wielkie. Okrąg na powierzchni Ziemi o środku w środku Ziemi. Jego łuk (ortodroma) to najkrótsza droga między dwoma punktami.
passage-plan: 'Plan podróży. Plan od nabrzeża do nabrzeża, tworzony i realizowany w czterech etapach: ocena, planowanie, wykonanie i monitorowanie.'
under-keel-clearance: Zapas wody pod stępką. Odległość między najniższym punktem statku a dnem.
air-draught: Wysokość nadwodna. Wysokość od wodnicy do najwyższego punktu statku, decydująca o tym, czy przejdzie on pod mostem lub linią napowietrzną.
parallel-indexing: 'Metoda linii równoległych. Radarowa kontrola drogi: echo stałego obiektu utrzymuje się na linii równoległej do zaplanowanej drogi.'
notices-to-mariners: Wiadomości Żeglarskie. Urzędowe cotygodniowe ogłoszenia z poprawkami potrzebnymi do aktualizacji map i publikacji nautycznych.
ecdis: System obrazowania map elektronicznych i informacji nawigacyjnych. Uznane urządzenie, które wyświetla urzędowe mapy elektroniczne z pozycją statku i może zastąpić mapy papierowe.
enc: Elektroniczna mapa nawigacyjna. Urzędowa mapa wektorowa dla ECDIS, której obiekty udostępniają informacje i mogą wyzwalać alarmy.
safety-contour: Izobata bezpieczeństwa. Izobata wybrana przez nawigatora w ECDIS, która oddziela wody bezpieczne od niebezpiecznych i wyzwala alarmy.
gnss: Globalny system nawigacji satelitarnej. Każdy system satelitarny podający pozycję na całym świecie, np. GPS lub Galileo.
arpa: Urządzenie do automatycznego nakreślania radarowego. Funkcja radaru, która śledzi obiekty i oblicza ich kurs, prędkość oraz punkt największego zbliżenia.
index-error: Błąd indeksu. Błąd sekstantu, gdy jego dwa lustra nie są równoległe przy alidadzie ustawionej na zero. Uwzględnia się go w każdym odczycie.
colregs: MPZZM, Międzynarodowe przepisy o zapobieganiu zderzeniom na morzu. Prawidła wymijania, świateł, znaków i sygnałów obowiązujące wszystkie statki.
power-driven-vessel: Statek o napędzie mechanicznym. Każdy statek poruszany przez maszynę. Jacht żaglowy staje się nim zawsze, gdy napędza go silnik.
sailing-vessel: Statek żaglowy. Statek pod żaglami, który nie używa do napędu silnika, nawet jeśli go ma.
underway: W drodze. Statek nie stoi na kotwicy, nie jest przycumowany do lądu ani nie stoi na mieliźnie. Statek dryfujący także jest w drodze.
making-way: Posuwający się po wodzie. Statek porusza się względem wody, a nie stoi na niej. Można być w drodze, nie posuwając się po wodzie.
not-under-command: Statek nieodpowiadający za swoje ruchy. Wskutek wyjątkowych okoliczności, np. awarii silnika lub steru, nie może manewrować zgodnie z prawidłami, a więc ustąpić z drogi.
restricted-in-her-ability-to-manoeuvre: Statek o ograniczonej zdolności manewrowej. Nie może ustąpić z drogi, bo jego manewry ogranicza charakter pracy, np. pogłębianie lub układanie kabla.
constrained-by-her-draught: Statek ograniczony swym zanurzeniem. Statek o napędzie mechanicznym, który prawie nie może zejść z kursu z powodu zanurzenia w stosunku do głębokości i szerokości wody żeglownej.
engaged-in-fishing: Statek zajęty połowem. Łowi sieciami, sznurami haczykowymi, włokami lub innymi narzędziami ograniczającymi zdolność manewrową. Nie dotyczy połowu wleczonymi sznurami haczykowymi (trollingu).
give-way-vessel: Statek ustępujący z drogi. Musi ustąpić innemu statkowi, działając wcześnie i zdecydowanie.
stand-on-vessel: Statek mający pierwszeństwo drogi. Początkowo zachowuje kurs i prędkość, gdy drugi ustępuje. Potem może, a w końcu musi sam podjąć działanie.
risk-of-collision: Ryzyko zderzenia. Istnieje, gdy namiar kompasowy na zbliżający się statek prawie się nie zmienia lub gdy jest jakakolwiek wątpliwość.
close-quarters-situation: Sytuacja nadmiernego zbliżenia. Zbliżenie, przy którym zostaje mało miejsca lub czasu na uniknięcie zderzenia. Prawidła nie podają tu stałej odległości.
safe-speed: Szybkość bezpieczna. Szybkość, przy której statek może podjąć właściwe działanie, by uniknąć zderzenia, i zatrzymać się w odległości odpowiedniej do warunków.
look-out: Obserwacja. Prowadzona stale wzrokiem, słuchem i wszystkimi dostępnymi środkami, aby ocenić sytuację i ryzyko zderzenia.
restricted-visibility: Ograniczona widzialność. Wszelkie warunki, w których widzialność ogranicza mgła, zamglenie, padający śnieg, ulewa, burza piaskowa lub podobna przyczyna.
in-sight-of-one-another: Wzajemnie widoczne. O dwóch statkach, gdy jeden można dostrzec wzrokiem z drugiego. Wykrycie radarem lub przez AIS się nie liczy.
overtaking: Wyprzedzanie. Zbliżanie się do innego statku z kierunku ponad 22,5 stopnia z tyłu jego trawersu, skąd nocą widać tylko jego światło rufowe.
head-on-situation: Statki idące wprost na siebie. Dwa statki o napędzie mechanicznym idą przeciwnymi lub prawie przeciwnymi kursami i istnieje ryzyko zderzenia. Oba muszą zmienić kurs w prawo.
crossing-situation: Kursy przecinające się. Dwa statki o napędzie mechanicznym przecinają swoje kursy i istnieje ryzyko zderzenia. Ustępuje ten, który ma drugi statek z prawej burty.
traffic-separation-scheme: System rozgraniczenia ruchu. Rozdziela przeciwne strumienie ruchu, wyznaczając każdemu własny tor kierunkowy.
inshore-traffic-zone: Strefa ruchu przybrzeżnego. Obszar między systemem rozgraniczenia ruchu a brzegiem, z którego ruch tranzytowy zwykle nie powinien korzystać.
not-impede: Nie przeszkadzać. Działać na tyle wcześnie, by zostawić innemu statkowi dość miejsca na bezpieczne przejście, w miarę możliwości zanim powstanie ryzyko zderzenia.
closest-point-of-approach: Odległość największego zbliżenia. Najmniejsza odległość, w jakiej znajdą się dwa statki, jeśli oba utrzymają kurs i prędkość.
aspect: 'Aspekt. Ustawienie innego statku względem obserwatora: kąt kursowy na twój statek liczony od jego dziobu.'
abaft-the-beam: Z tyłu trawersu. W kierunku bliższym rufy niż linia prostopadła do osi symetrii statku.
masthead-light: 'Światło masztowe. Białe światło w osi symetrii statku, świecące w sektorze 225 stopni: od kierunku prosto w przód do 22,5 stopnia z tyłu trawersu każdej burty.'
sidelight: Światło burtowe. Zielone na prawej burcie lub czerwone na lewej, świecące w sektorze 112,5 stopnia od kierunku prosto w przód aż poza trawers.
sternlight: Światło rufowe. Białe światło na rufie świecące w sektorze 135 stopni, po 67,5 stopnia na każdą burtę od kierunku prosto w tył.
towing-light: Światło holowania. Żółte światło o takim samym sektorze jak rufowe, pokazywane nad nim przez statek holujący za rufą.
all-round-light: Światło widoczne dookoła widnokręgu. Świeci nieprzerwanie w całym łuku 360 stopni.
anchor-light: Światło kotwiczne. Białe światło widoczne dookoła widnokręgu na statku zakotwiczonym. Statek o długości 50 metrów lub większej pokazuje dwa, dziobowe wyżej.
day-shape: Znak dzienny. Czarna kula, stożek, walec lub romb, którym statek w dzień pokazuje innym, co robi.
short-blast: Dźwięk krótki. Dźwięk gwizdka trwający około jednej sekundy, używany w sygnałach manewrowych, ostrzegawczych i mgłowych.
prolonged-blast: Dźwięk długi. Dźwięk gwizdka trwający od czterech do sześciu sekund, używany we mgle, przed zasłoniętymi zakrętami i w sygnałach wyprzedzania.
fog-signal: Sygnał mgłowy. Sygnał dźwiękowy nadawany w stałych odstępach w obszarze ograniczonej widzialności lub w jego pobliżu, informujący o obecności statku i o tym, co robi.
length-of-tow: Długość zespołu holowanego. Odległość od rufy statku holującego do tylnego końca obiektu holowanego. Gdy przekracza 200 metrów, zmieniają się światła i znaki.
composite-unit: Jednostka zespolona. Statek pchający i pchany, połączone tak sztywno, że uważa się je za jeden statek o napędzie mechanicznym.
trawling: Trałowanie. Połów przez ciągnięcie w wodzie włoka lub innego narzędzia. Trawler pokazuje zielone światło nad białym, oba widoczne dookoła widnokręgu.
iala: Międzynarodowa organizacja do spraw morskiego oznakowania nawigacyjnego. Jej system oznakowania dzieli świat na region A i region B.
lateral-mark: Znak boczny. Czerwony lub zielony znak po jednej stronie toru wodnego. Przy wejściu do portu czerwony jest z lewej burty w regionie A, a z prawej w regionie B.
cardinal-mark: 'Znak kardynalny. Czarno-żółty znak: północny, wschodni, południowy lub zachodni. Bezpieczna woda leży po tej jego stronie, którą wskazuje nazwa.'
isolated-danger-mark: Znak odosobnionego niebezpieczeństwa. Czarny znak z czerwonymi pasami i dwiema czarnymi kulami, stawiany na niewielkiej przeszkodzie otoczonej wodą żeglowną.
safe-water-mark: Znak bezpiecznej wody. Znak w czerwone i białe pionowe pasy, otoczony ze wszystkich stron wodą żeglowną, często na początku toru wodnego.
special-mark: Znak specjalny. Żółty znak wskazujący szczególny akwen lub obiekt, np. kabel, hodowlę ryb albo strefę narciarstwa wodnego.
preferred-channel-mark: Znak rozdzielenia toru. Znak boczny z pasem drugiego koloru, wskazujący tor główny w miejscu rozwidlenia.
emergency-wreck-buoy: Tymczasowa pława wrakowa. Pława w niebieskie i żółte pionowe pasy, ze światłem na przemian niebieskim i żółtym, stawiana na krótko przy nowym wraku.
direction-of-buoyage: Kierunek oznakowania. Kierunek wyznaczający lewą i prawą stronę toru wodnego, zwykle taki jak statku wchodzącego z morza.
topmark: Znak szczytowy. Figura na szczycie pławy lub stawy, np. stożek, walec albo kula, po której rozpoznaje się znak w dzień.
occulting: Światło przerywane. Gaśnie w regularnych odstępach, a świeci dłużej, niż pozostaje ciemne.
isophase: Światło izofazowe. Okresy świecenia i ciemności są równe. Na mapie oznaczane jako Iso.
sector-light: Światło sektorowe. Świeci różnymi barwami w różnych sektorach, wskazując bezpieczny tor i niebezpieczeństwa obok niego.
leading-lights: Światła nabieżnika. Dwa światła, z których tylne jest wyżej, widoczne w jednej linii, gdy statek idzie bezpiecznym torem.
nominal-range: Zasięg nominalny. Odległość, z której widać światło przy widzialności meteorologicznej 10 mil morskich. Ten zasięg podają mapy.
dipping-distance: Zasięg geograficzny światła. Odległość, w której światło pojawia się na widnokręgu lub za nim znika. Zależy od wysokości światła i wysokości oczu obserwatora.
racon: Rakon. Stawa radarowa, która odpowiada na impuls radaru statku i jest widoczna na ekranie jako litera alfabetu Morse’a za swoją pozycją.
officer-of-the-watch: Oficer wachtowy. Oficer pokładowy kierujący wachtą nawigacyjną, który reprezentuje kapitana i odpowiada w tym czasie za bezpieczną żeglugę.
standing-orders: Stałe polecenia kapitana. Pisemne zasady pełnienia wacht na statku, które czyta i podpisuje każdy oficer wachtowy.
night-orders: Polecenia nocne. Pisemne instrukcje kapitana na konkretną noc lub okres, uzupełniające stałe polecenia.
the-con: Dowodzenie manewrami, czyli kursem i prędkością statku. W danej chwili sprawuje je jedna osoba, a przekazuje się je jednoznacznymi słowami.
bridge-resource-management: Zarządzanie zasobami na mostku. Dobre wykorzystanie wszystkich ludzi, urządzeń i informacji na mostku, by wychwycić błąd jednej osoby, zanim wyrządzi szkodę.
situational-awareness: Świadomość sytuacyjna. Wiedza o tym, co dzieje się wokół statku, rozumienie, co to oznacza, i przewidywanie, co będzie dalej.
closed-loop-communication: Komunikacja w pętli zamkniętej. Wydanie komendy, wysłuchanie jej powtórzenia i potwierdzenie, aby obie osoby wiedziały, że została zrozumiana.
error-chain: Łańcuch błędów. Ciąg drobnych pomyłek lub usterek, które razem prowadzą do wypadku. Przerwanie dowolnego ogniwa może mu zapobiec.
authority-gradient: Gradient władzy. Różnica władzy między starszymi a młodszymi członkami zespołu. Gdy jest zbyt duża, młodsi nie zabierają głosu.
bnwas: System alarmu wachtowego na mostku. Urządzenie, które alarmuje inne osoby na statku, gdy wachtowy przestaje reagować.
ais: System automatycznej identyfikacji. Urządzenie VHF, które samoczynnie wymienia z innymi statkami i stacjami brzegowymi dane identyfikacyjne, pozycję, kurs i prędkość.
vessel-traffic-service: Służba kontroli ruchu statków. Służba brzegowa, która nadzoruje statki w porcie lub na ruchliwym akwenie i przekazuje im informacje, rady lub polecenia.
pilot-card: Karta pilotowa. Zestawienie wymiarów, zanurzenia, danych napędu i właściwości manewrowych statku, wręczane pilotowi po wejściu na burtę.
non-follow-up: Sterowanie nienadążne. Tryb, w którym ster wychyla się, dopóki trzyma się dźwignię, a po jej puszczeniu zostaje w tym położeniu.
echo-sounder: Echosonda. Przyrząd mierzący głębokość na podstawie czasu, w jakim impuls dźwiękowy dociera do dna i wraca.
anchor-watch: Wachta kotwiczna. Wachta na kotwicy, podczas której sprawdza się pozycję statku, pogodę, ruch w pobliżu oraz własne światła i znaki.
isobar: Izobara. Linia na mapie pogody łącząca miejsca o jednakowym ciśnieniu. Im gęściej leżą izobary, tym silniejszy wiatr.
depression: Niż. Obszar niskiego ciśnienia, zwykle z chmurami, deszczem i silnym wiatrem. Na półkuli północnej wiatr wieje wokół niego przeciwnie do ruchu wskazówek zegara.
anticyclone: Wyż. Obszar wysokiego ciśnienia, zwykle ze stabilną pogodą. Na półkuli północnej wiatr wieje wokół niego zgodnie z ruchem wskazówek zegara.
warm-front: Front ciepły. Granica, na której ciepłe powietrze nasuwa się na chłodniejsze, przynosząc coraz niższe chmury, ciągły deszcz i gorszą widzialność.
cold-front: Front chłodny. Granica, na której zimne powietrze wciska się pod cieplejsze, przynosząc ulewy i szkwały, a potem przejaśnienia z przelotnymi opadami.
occluded-front: Front zokludowany. Powstaje, gdy front chłodny dogania ciepły i unosi ciepłe powietrze znad powierzchni.
veering: Skręt wiatru w prawo. Zmiana kierunku zgodna z ruchem wskazówek zegara, np. z południowo-zachodniego na północno-zachodni.
backing: Skręt wiatru w lewo. Zmiana kierunku przeciwna do ruchu wskazówek zegara, np. z zachodniego na południowo-zachodni.
buys-ballots-law: Reguła Buys Ballota. Gdy stoisz plecami do wiatru, niskie ciśnienie masz po lewej na półkuli północnej, a po prawej na południowej.
dew-point: Punkt rosy. Temperatura, do której powietrze musi się ochłodzić, by stało się nasycone. Zaczynają wtedy powstawać mgła, chmury lub rosa.
advection-fog: Mgła adwekcyjna. Powstaje, gdy ciepłe, wilgotne powietrze napływa nad chłodniejsze morze. Może trwać wiele dni, nawet przy dość silnym wietrze.
radiation-fog: Mgła radiacyjna. Powstaje nad lądem w pogodne, bezwietrzne noce, gdy grunt się ochładza. Może napływać nad rzeki i wody przybrzeżne.
katabatic-wind: Wiatr katabatyczny (spływowy). Zimne, gęste powietrze spływające po zboczu, często nocą. Może nagle uderzyć w kotwicowisko.
sea-breeze: Bryza morska. Dzienny wiatr od morza ku lądowi, powstający dlatego, że ląd nagrzewa się szybciej niż woda.
squall: Szkwał. Nagły, gwałtowny wzrost siły wiatru trwający co najmniej minutę, często z ulewą i zmianą kierunku.
beaufort-scale: Skala Beauforta. Skala siły wiatru od 0 (cisza) do 12 (huragan), którą można ocenić po wyglądzie morza.
apparent-wind: Wiatr pozorny. Wiatr odczuwany na płynącym statku, wypadkowa wiatru rzeczywistego i wiatru własnego.
fetch: Rozbieg fali. Długość otwartej wody, nad którą wieje wiatr. Im dłuższy rozbieg, tym większe fale.
swell: Martwa fala (rozkołys). Długie, regularne fale wywołane wiatrem, który wiał gdzie indziej lub wcześniej.
tropical-revolving-storm: Cyklon tropikalny. Głęboki układ niskiego ciśnienia powstający nad ciepłymi morzami tropikalnymi. Najsilniejsze nazywa się huraganami, tajfunami lub cyklonami.
dangerous-semicircle: Półkole niebezpieczne. Połowa cyklonu tropikalnego, w której wiatr jest najsilniejszy i spycha statek ku jego torowi. Na półkuli północnej jest to połowa prawa.
synoptic-chart: Mapa synoptyczna. Mapa pogody pokazująca izobary, układy baryczne i fronty na dużym obszarze w jednej chwili.
displacement: Wyporność. Całkowity ciężar statku ze wszystkim, co się na nim znajduje, równy ciężarowi wypartej przez niego wody.
deadweight: 'Nośność. Ciężar, który statek przewozi, np. paliwo, woda, zapasy i ludzie: wyporność pomniejszona o ciężar statku pustego.'
lightship: Statek pusty. Ciężar kompletnego statku bez paliwa, wody, zapasów, załogi i gości.
draught: Zanurzenie. Pionowa odległość od wodnicy do najniższego punktu stępki.
freeboard: Wolna burta. Pionowa odległość od wodnicy do krawędzi głównego pokładu wodoszczelnego, mierzona na śródokręciu.
reserve-buoyancy: Zapas pływalności. Objętość przestrzeni wodoszczelnych nad wodnicą, która utrzymuje statek na powierzchni, gdy przybywa ciężaru lub wody.
trim: Przegłębienie (trym). Różnica zanurzeń dziobu i rufy. Statek głębiej zanurzony rufą jest przegłębiony na rufę.
centre-of-gravity: Środek ciężkości. Punkt G, w którym cały ciężar statku działa pionowo w dół.
centre-of-buoyancy: Środek wyporu. Punkt B, środek objętości podwodnej części kadłuba, w którym siła wyporu działa pionowo w górę.
metacentre: Metacentrum. Punkt M, w którym linia działania siły wyporu przecina płaszczyznę symetrii statku przy małym kącie przechyłu.
metacentric-height: Wysokość metacentryczna (GM). Odległość od środka ciężkości w górę do metacentrum, miara stateczności przy małych kątach przechyłu.
righting-lever: Ramię prostujące (GZ). Pozioma odległość między liniami działania ciężaru i wyporu przechylonego statku. Dzięki niemu statek się prostuje.
free-surface-effect: Wpływ swobodnych powierzchni. Utrata stateczności przez ciecz przelewającą się przy przechyle w częściowo wypełnionym zbiorniku lub pomieszczeniu.
heel: Przechył wywołany siłą zewnętrzną, np. wiatrem, falą lub ciasnym zwrotem.
list: Stały przechył na jedną burtę, wywołany rozmieszczeniem ciężarów poza płaszczyzną symetrii statku.
angle-of-loll: Kąt przechyłu, przy którym ustala się statek o ujemnej stateczności początkowej. Może on przewalić się pod tym samym kątem na drugą burtę.
stiff-vessel: Statek sztywny. Ma dużą wysokość metacentryczną, szybko się prostuje, a jego kołysanie jest krótkie i gwałtowne.
tender-vessel: Statek miękki. Ma małą wysokość metacentryczną, łatwo się przechyla, a jego kołysanie jest długie i powolne.
angle-of-vanishing-stability: Kąt zaniku stateczności. Kąt przechyłu, przy którym ramię prostujące spada do zera. Po jego przekroczeniu statek się wywróci.
downflooding: Zalewanie. Wdzieranie się wody do kadłuba przez otwór, którego nie można zamknąć strugoszczelnie, gdy przy przechyle znajdzie się on pod wodą.
watertight: Wodoszczelny. Nie przepuszcza wody w żadnym kierunku, nawet pod naporem z zalanego przedziału.
weathertight: Strugoszczelny. Nie przepuszcza deszczu, bryzgów ani fal przy żadnym stanie morza, ale nie jest przeznaczony do pozostawania pod wodą.
broaching: Nagłe, niekontrolowane obrócenie statku burtą do fali podczas żeglugi z wysoką falą od rufy.
length-overall: Długość całkowita. Największa długość statku, od skrajnego punktu dziobu do skrajnego punktu rufy.
gross-tonnage: Pojemność brutto. Miara całkowitej objętości zamkniętych przestrzeni statku, a nie jego ciężaru. Decyduje o tym, które przepisy go dotyczą.
load-line: Linia ładunkowa (znak wolnej burty). Znak na burcie wskazujący największe zanurzenie, do jakiego wolno załadować statek.
bulkhead: Gródź. Pionowa ściana wewnątrz statku. Dzieli go na przedziały, wzmacnia i może powstrzymać wodę lub ogień.
collision-bulkhead: Gródź zderzeniowa. Mocna gródź wodoszczelna najbliższa dziobu, ograniczająca zalanie po jego uszkodzeniu.
sheer: Wznios pokładu. Łuk, którym pokład unosi się od śródokręcia ku dziobowi i rufie.
camber: Wypukłość pokładu. Krzywizna od osi symetrii w dół ku burtom, dzięki której spływa woda.
hogging: Wygięcie kadłuba. Środek unosi się, a końce opadają, jak na grzbiecie fali na śródokręciu.
sagging: Ugięcie kadłuba. Środek opada, a końce się unoszą, jak w dolinie fali na śródokręciu.
racking: Odkształcenie poprzeczne przekroju kadłuba wywołane kołysaniem bocznym. Przeciwdziałają mu grodzie oraz węzłówki między wręgami a pokładnikami.
panting: Pulsowanie poszycia przy dziobie do wewnątrz i na zewnątrz, wywołane zmianami ciśnienia wody podczas kiwania.
pounding: Slamming. Silne uderzenia dziobowej części dna o wodę podczas kiwania statku.
bilge: Zęza. Najniższa część wnętrza kadłuba, w której zbierają się przecieki wody i oleju.
seacock: Zawór denny (kingston). Zawór w miejscu przejścia rury przez kadłub, pozwalający odciąć wodę zaburtową.
freeing-port: Furta odwadniająca. Otwór w nadburciu, przez który woda z pokładu szybko spływa za burtę.
galvanic-corrosion: Korozja galwaniczna. Niszczenie mniej szlachetnego z dwóch różnych metali połączonych elektrycznie w wodzie morskiej.
sacrificial-anode: Anoda protektorowa. Blok cynku, aluminium lub magnezu, który koroduje zamiast kadłuba, wałów i śrub.
safe-working-load: Dopuszczalne obciążenie robocze (DOR). Największe obciążenie, na jakie urządzenie dźwignicowe jest certyfikowane w normalnej pracy.
pivot-point: Biegun obrotu. Punkt, wokół którego statek zdaje się obracać. W ruchu naprzód leży bliżej dziobu, a w ruchu wstecz bliżej rufy.
transverse-thrust: Boczne działanie śruby. Przy biegu wstecz prawoskrętna śruba o stałym skoku zarzuca rufę w lewo.
turning-circle: Cyrkulacja. Tor, po którym porusza się statek, gdy ster zostanie wyłożony i tak utrzymany.
steerage-way: Prędkość sterowna. Prędkość po wodzie wystarczająca, by statek słuchał steru.
windage: Powierzchnia nawiewu. Powierzchnia nadwodnej części statku, na którą napiera wiatr.
squat: Osiadanie. Wzrost zanurzenia i zmiana przegłębienia statku idącego po płytkiej wodzie. Rośnie w przybliżeniu z kwadratem prędkości.
bank-effect: Efekt brzegowy. W pobliżu brzegu dziób płynącego statku jest odpychany, a rufa przyciągana.
interaction: Oddziaływanie hydrodynamiczne. Odpychanie i przyciąganie blisko przechodzących statków, wywołane ciśnieniem wody wokół kadłubów.
scope: Długość wydanego łańcucha kotwicznego w stosunku do głębokości wody.
shackle-of-cable: Szakla (przęsło) łańcucha. Standardowy odcinek łańcucha kotwicznego równy 15 sążniom, czyli około 27,5 metra.
catenary: Krzywa łańcuchowa. Łuk, którym zwisa łańcuch kotwiczny lub hol. Tłumi szarpnięcia i sprawia, że siła działa na kotwicę poziomo.
windlass: Winda kotwiczna. Napędzana wciągarka na dziobie do opuszczania i podnoszenia kotwicy z łańcuchem.
brought-up: 'O statku, który stanął na kotwicy: łańcuch naprężył się, potem zluzował, a kotwica trzyma.'
dragging-anchor: Wleczenie kotwicy. Statek schodzi z pozycji, bo kotwica sunie po dnie, zamiast trzymać.
swinging-circle: Okrąg łukowania. Obszar, po którym może się przemieszczać zakotwiczony statek. Promień to długość wydanego łańcucha plus długość statku.
spring-line: Szpring. Lina cumownicza poprowadzona wzdłuż burty, która nie pozwala statkowi przesuwać się przy nabrzeżu do przodu lub do tyłu.
mediterranean-moor: Cumowanie śródziemnomorskie. Postój rufą do nabrzeża, z dziobem utrzymywanym przez kotwice lub muring.
snap-back: Odbicie liny. Gwałtowny odrzut liny pękającej pod obciążeniem. Może zabić każdego, kto stoi na jej drodze.
bight: Pętla lub luźny łuk liny. Nigdy w niej nie stawaj, bo może się zacisnąć bez ostrzeżenia.
pilot-ladder: Drabinka pilotowa. Sztormtrap ze sztywnymi stopniami i rozpornicami, wykonany i zamocowany według norm międzynarodowych, by pilot mógł bezpiecznie wejść na burtę.
tender: Tender. Mała łódź wożona lub holowana przez jacht, służąca do przewozu ludzi i zapasów oraz do sportów wodnych.
kill-cord: Zrywka. Linka łącząca sternika z wyłącznikiem, która zatrzymuje silnik, gdy sternik zostanie odrzucony od stanowiska.
personal-watercraft: Skuter wodny. Mała jednostka o napędzie strugowodnym, na której się siedzi lub stoi, zamiast przebywać w jej wnętrzu.
rib: Łódź hybrydowa. Szybka otwarta łódź ze sztywnym kadłubem i pneumatycznymi tubami wzdłuż burt.
davit: Żurawik. Dźwig lub ramię, które wychyla łódź albo tratwę ratunkową za burtę, by ją zwodować i podnieść.
painter: Faleń. Lina zamocowana do dziobu łodzi lub do tratwy ratunkowej, służąca do cumowania albo holowania.
lee: Zawietrzna. Osłonięta od wiatru strona statku lub lądu. Jacht robi osłonę od wiatru, by chronić łódź przy burcie.
towing-bridle: Wąsy holownicze. Lina o dwóch ramionach, która rozkłada obciążenie na dwa mocne punkty i pomaga holowanej jednostce iść prosto.
passerelle: Trap rufowy jachtu, zwykle wysuwany na nabrzeże przy cumowaniu rufą.
passenger: Pasażer. Każda osoba na statku z wyjątkiem kapitana, osób zatrudnionych na potrzeby statku i dzieci poniżej pierwszego roku życia.
decompression-illness: Choroba dekompresyjna. Uraz wywołany pęcherzykami gazu powstającymi w ciele nurka podczas wynurzania lub po nim. Wymaga podania tlenu i pilnej porady lekarskiej.
thermal-runaway: Ucieczka termiczna. Niekontrolowane samonagrzewanie akumulatora litowo-jonowego, które uwalnia toksyczny, palny gaz i może wywołać pożar lub wybuch.
solas: Międzynarodowa konwencja o bezpieczeństwie życia na morzu. Określa minimalne normy budowy, wyposażenia i eksploatacji statków.
yacht-code: Kodeks jachtowy. Norma bezpieczeństwa Red Ensign Group dla dużych jachtów komercyjnych, uznana za równoważną konwencjom napisanym dla statków handlowych.
life-saving-appliances: Środki ratunkowe. Sprzęt do ratowania ludzi, którzy znaleźli się w wodzie lub opuszczają statek, np. pasy, koła i tratwy ratunkowe.
muster-list: Rozkład alarmowy. Wywieszony dokument, który podaje sygnały alarmowe i mówi każdemu członkowi załogi, dokąd iść i co robić w razie zagrożenia.
muster-station: Miejsce zbiórki. Miejsce, w którym po ogłoszeniu alarmu zbiera się i liczy załogę oraz gości.
general-emergency-alarm: Alarm ogólny. Co najmniej siedem krótkich dźwięków, a po nich jeden długi, nadawane gwizdkiem i dzwonkami alarmowymi. Wzywa wszystkich na zbiórkę.
liferaft: Tratwa ratunkowa. Pneumatyczna jednostka ratunkowa z namiotem i wyposażeniem awaryjnym, która po opuszczeniu statku utrzymuje ludzi poza wodą.
hydrostatic-release-unit: Zwalniak hydrostatyczny. Urządzenie, które pod ciśnieniem wody samo uwalnia tratwę lub radiopławę, zanim tonący statek wciągnie ją głębiej niż na cztery metry.
weak-link: Słabe ogniwo. Trzyma faleń, dopóki tratwa się nie napełni, a potem pęka, by tonący statek nie wciągnął jej pod wodę.
immersion-suit: Kombinezon ratunkowy. Wodoszczelny kombinezon okrywający całe ciało poza twarzą i spowalniający utratę ciepła w zimnej wodzie.
rescue-boat: Łódź ratownicza. Łódź gotowa do szybkiego wodowania, służąca do podejmowania ludzi z wody i grupowania tratw ratunkowych.
cold-shock: Szok termiczny. Gwałtowne łapanie powietrza, szybki oddech i obciążenie serca w pierwszych minutach po wpadnięciu do zimnej wody.
hypothermia: Hipotermia. Niebezpieczny spadek temperatury głębokiej ciała poniżej 35 °C, który powoduje splątanie i może prowadzić do śmierci.
risk-assessment: Ocena ryzyka. Staranna analiza tego, co przy danej pracy może wyrządzić szkodę, jak jest to prawdopodobne i poważne oraz jak temu zaradzić.
permit-to-work: Zezwolenie na pracę. Podpisany, ograniczony w czasie dokument potwierdzający, że przed rozpoczęciem niebezpiecznej pracy zastosowano środki ostrożności.
toolbox-talk: Odprawa przed pracą. Krótkie omówienie tuż przed jej rozpoczęciem, by każdy rozumiał zadanie, zagrożenia i swoją rolę.
enclosed-space: Przestrzeń zamknięta. Przestrzeń o ograniczonym dostępie i słabej wentylacji, nieprzeznaczona do stałej pracy. Jej atmosfera może zabić.
coswp: Kodeks bezpiecznych praktyk pracy dla marynarzy floty handlowej. Urzędowe brytyjskie wytyczne BHP na statku.
fire-tetrahedron: 'Czworościan spalania. Cztery czynniki potrzebne do pożaru: materiał palny, ciepło, tlen i chemiczna reakcja łańcuchowa. Usunięcie któregokolwiek gasi ogień.'
flashpoint: Temperatura zapłonu. Najniższa temperatura, w której ciecz wydziela dość par, by na chwilę zapaliły się od przyłożonego płomienia.
boundary-cooling: Chłodzenie przegród. Polewanie wodą od zewnątrz pokładów i grodzi wokół pożaru, by ciepło nie przeszło do sąsiednich pomieszczeń.
fire-damper: Klapa przeciwpożarowa. Zamyka kanał wentylacyjny, odcinając powietrze i zatrzymując dym oraz płomienie.
fire-main: Magistrala pożarowa. Rurociąg doprowadzający wodę morską pod ciśnieniem z pomp pożarowych do hydrantów na całym statku.
fire-control-plan: Plan ochrony przeciwpożarowej. Rysunek każdego pokładu z przegrodami pożarowymi, instalacją wykrywczą, sprzętem gaśniczym, sterowaniem wentylacją i drogami ewakuacji.
breathing-apparatus: Aparat oddechowy. Maska i butla ze sprężonym powietrzem, pozwalające przeszkolonej osobie pracować w dymie lub niebezpiecznej atmosferze.
eebd: Ucieczkowy aparat oddechowy. Kaptur z zapasem powietrza na co najmniej dziesięć minut, wyłącznie do ucieczki, nigdy do gaszenia pożaru ani wchodzenia do pomieszczeń.
international-shore-connection: Łącznik międzynarodowy. Znormalizowany kołnierz, przez który można podać wodę do magistrali pożarowej z lądu lub innego statku.
quick-closing-valve: Zawór szybkozamykający. Zawór na zbiorniku paliwa, który można zamknąć spoza pomieszczenia, by odciąć paliwo podczas pożaru.
williamson-turn: 'Pętla Williamsona. Manewr „człowiek za burtą”: ster na burtę, a po odchyleniu od kursu o 60 stopni na burtę przeciwną, by wrócić po własnym śladzie.'
scharnow-turn: 'Pętla Scharnowa. Powrót na własny ślad po osobę, która wypadła wcześniej: ster na burtę, a po odchyleniu od kursu o 240 stopni na burtę przeciwną.'
blackout: Całkowity zanik głównego zasilania elektrycznego, który może też unieruchomić napęd, ster i urządzenia nawigacyjne.
salvage: Ratownictwo morskie. Dobrowolna pomoc, która ocala statek lub mienie z niebezpieczeństwa na morzu i za którą ratujący może żądać wynagrodzenia.
marpol: Międzynarodowa konwencja o zapobieganiu zanieczyszczaniu morza przez statki. Jej sześć załączników dotyczy olejów, szkodliwych cieczy, substancji w opakowaniach, ścieków, odpadów i powietrza.
special-area: Obszar specjalny. Akwen, na którym MARPOL ostrzej ogranicza zrzuty ze względu na jego ekologię, charakter wód lub ruch statków.
emission-control-area: Obszar kontroli emisji. Akwen z ostrzejszymi limitami siarki, cząstek stałych lub tlenków azotu w spalinach statków.
nearest-land: Najbliższy ląd. Linia podstawowa, od której mierzy się morze terytorialne państwa. Odległości zrzutu według MARPOL liczy się od niej, nie zawsze od brzegu.
oil-record-book: Książka zapisów olejowych. Urzędowy rejestr operacji olejowych statku, np. bunkrowania, usuwania szlamu i zrzutu wód zęzowych.
oily-water-separator: Odolejacz. Urządzenie usuwające olej z wód zęzowych, tak by zrzut zawierał go nie więcej niż 15 części na milion.
sopep: Okrętowy plan zapobiegania rozlewom olejowym. Zatwierdzony plan, który mówi załodze, jak opanować i zgłosić rozlew.
bunkering: Bunkrowanie. Przyjmowanie paliwa lub oleju smarowego według listy kontrolnej chroniącej przed rozlewem i pożarem.
garbage-record-book: Książka zapisów o postępowaniu z odpadami. Urzędowy rejestr każdego zrzutu, zdania na ląd, spalenia lub przypadkowej utraty odpadów ze statku.
sewage: Ścieki fekalne. Ścieki z toalet, pisuarów i pomieszczeń medycznych oraz każda zmieszana z nimi woda. Ich zrzut reguluje Załącznik IV do MARPOL.
grey-water: Woda szara. Ścieki z pryszniców, umywalek, pralni i kuchni. MARPOL ich nie reguluje, ale przepisy lokalne często tak.
ballast-water: Wody balastowe. Woda przyjmowana w celu regulacji przegłębienia, zanurzenia lub stateczności. Może przenosić szkodliwe gatunki z jednego morza do drugiego.
imo: Międzynarodowa Organizacja Morska. Agencja ONZ tworząca konwencje o bezpieczeństwie, ochronie żeglugi i zanieczyszczeniach na morzu.
mca: Agencja Morska i Straży Przybrzeżnej. Brytyjski urząd, który egzekwuje normy bezpieczeństwa morskiego, wydaje dyplomy marynarzom i kieruje strażą przybrzeżną.
maib: Brytyjska komisja badania wypadków morskich. Bada wypadki na morzu, aby poprawiać bezpieczeństwo, a nie orzekać o winie.
flag-state: Państwo bandery. Kraj rejestracji statku, którego prawo obowiązuje na pokładzie i który wydaje statkowi certyfikaty.
port-state-control: Inspekcja państwa portu. Kontrola obcych statków w portach danego kraju pod kątem zgodności z konwencjami międzynarodowymi. Statek niebezpieczny może zostać zatrzymany.
classification-society: Towarzystwo klasyfikacyjne. Niezależna organizacja, która ustala przepisy techniczne dla kadłubów i maszyn oraz dokonuje według nich przeglądów statków.
merchant-shipping-notice: Brytyjskie obwieszczenie dla żeglugi handlowej, podające szczegóły techniczne rozporządzenia. Jest wiążące, gdy rozporządzenie się na nie powołuje.
marine-guidance-note: Brytyjskie wytyczne morskie z radami i zaleceniami dotyczącymi bezpieczeństwa, zapobiegania zanieczyszczeniom i przestrzegania prawa.
ism-code: Kodeks ISM, Międzynarodowy kodeks zarządzania bezpieczeństwem. Wymaga od armatora udokumentowanego systemu bezpiecznej eksploatacji i zapobiegania zanieczyszczeniom.
safety-management-system: System zarządzania bezpieczeństwem. Udokumentowane zasady i procedury armatora dotyczące bezpiecznej eksploatacji statków, sytuacji awaryjnych i wyciągania wniosków ze zdarzeń.
designated-person-ashore: Osoba wyznaczona na lądzie. Łączy załogę z najwyższym kierownictwem armatora i nadzoruje bezpieczeństwo oraz zapobieganie zanieczyszczeniom na każdym statku.
document-of-compliance: Dokument zgodności. Certyfikat potwierdzający, że armator spełnia wymagania Kodeksu ISM. Każdy jego statek ma kopię.
non-conformity: Niezgodność. Sytuacja, w której obiektywne dowody wskazują, że nie spełniono wymagania systemu zarządzania bezpieczeństwem.
near-miss: Zdarzenie potencjalnie wypadkowe. Mogło spowodować obrażenia, szkodę lub zanieczyszczenie, ale do tego nie doszło. Zgłasza się je, by inni wyciągnęli wnioski.
mlc: Konwencja o pracy na morzu z 2006 r. Określa minimalne prawa marynarzy w zakresie zatrudnienia, odpoczynku, zakwaterowania, zdrowia i spraw socjalnych.
seafarer-employment-agreement: Marynarska umowa o pracę. Pisemna umowa między marynarzem a armatorem, obejmująca wynagrodzenie, urlop, wypowiedzenie i repatriację.
hours-of-rest: Czas odpoczynku. Czas wolny od służby. Zwykłe minimum to 10 godzin w każdych 24 godzinach i 77 godzin w każdych siedmiu dniach.
stcw: Międzynarodowa konwencja o wymaganiach w zakresie wyszkolenia marynarzy, wydawania im świadectw oraz pełnienia wacht. Określa kwalifikacje marynarzy i normy pełnienia wacht.
isps-code: Kodeks ISPS, Międzynarodowy kodeks ochrony statku i obiektu portowego. Ustala trzy poziomy ochrony oraz wymaga planów ochrony i oficerów ochrony.
official-log-book: Urzędowy dziennik okrętowy. Dokument prawny wymagany przez państwo bandery, obejmujący m.in. ćwiczenia, inspekcje, zmiany załogi, wypadki, urodzenia i zgony.
gmdss: Światowy morski system łączności alarmowej i bezpieczeństwa. Środki radiowe i satelitarne do alarmowania i odbioru informacji bezpieczeństwa w dowolnym miejscu na morzu.
sea-area-a1: Obszar morza A1. Obszar w zasięgu co najmniej jednej stacji brzegowej VHF prowadzącej ciągły nasłuch alarmów DSC.
digital-selective-calling: Cyfrowe selektywne wywołanie. System radiowy wysyłający krótki cyfrowy alarm lub wywołanie z identyfikatorem statku do jednej stacji albo do wszystkich.
mmsi: Identyfikator morskiej służby ruchomej. Dziewięciocyfrowy numer identyfikujący statek lub stację brzegową w DSC i AIS.
mayday: Foniczny sygnał niebezpieczeństwa, używany, gdy statkowi lub osobie grozi poważne i bezpośrednie niebezpieczeństwo i potrzebna jest natychmiastowa pomoc.
mayday-relay: Pośrednie wezwanie pomocy. Komunikat nadawany przez stację w imieniu innego statku lub osoby w niebezpieczeństwie.
pan-pan: Foniczny sygnał pilności. Poprzedza bardzo pilny komunikat o bezpieczeństwie statku lub osoby, gdy nie ma jeszcze bezpośredniego niebezpieczeństwa.
securite: Foniczny sygnał ostrzegawczy. Poprzedza ważne ostrzeżenie nawigacyjne lub meteorologiczne.
seelonce-mayday: Foniczne polecenie nakazujące ciszę radiową na kanale na czas korespondencji w niebezpieczeństwie.
epirb: Radiopława awaryjna. Pływający nadajnik, który wysyła przez satelitę na częstotliwości 406 MHz alarm i identyfikator statku.
sart: Transponder radarowy. Naprowadza ratowników na rozbitków, tworząc linię dwunastu kropek na ekranie radaru pasma X.
navtex: System automatycznego odbioru ostrzeżeń nawigacyjnych i prognoz pogody w postaci tekstu na wodach przybrzeżnych, po angielsku na częstotliwości 518 kHz.
maritime-safety-information: Morskie informacje bezpieczeństwa. Ostrzeżenia nawigacyjne i pogodowe, prognozy oraz inne pilne komunikaty bezpieczeństwa nadawane do statków.
smcp: Standardowe zwroty porozumiewania się na morzu. Proste, ustalone angielskie zwroty IMO do jasnej komunikacji między statkami, z lądem i na pokładzie.
simplex: Simpleks. Łączność radiowa na jednej częstotliwości, przy której dwie stacje muszą mówić na zmianę.
international-code-of-signals: Międzynarodowy Kod Sygnałowy (MKS). System liter i cyfr nadawanych flagami, światłem, dźwiękiem lub przez radio, o tym samym znaczeniu w każdym języku.
flag-hoist: Sygnał flagowy. Jedna lub kilka flag sygnałowych podniesionych razem na jednej flaglince i czytanych od góry.
answering-pennant: Flaga wywoławcza (proporzec odpowiedzi). Proporzec w czerwono-białe pasy, podnoszony do połowy po dostrzeżeniu sygnału i do końca po jego zrozumieniu.
substitute: Flaga zastępcza. Trójkątna flaga powtarzająca wcześniejszą flagę w tym samym sygnale, dzięki czemu wystarcza jeden komplet.
ensign: Bandera. Flaga wskazująca przynależność państwową statku, noszona zwykle na rufie lub w jej pobliżu.
courtesy-flag: Banderka grzecznościowa. Bandera odwiedzanego kraju, podnoszona na znak szacunku po prawej stronie masztu.
morse-code: Alfabet Morse’a. Sposób nadawania liter i cyfr kropkami i kreskami, za pomocą światła lub dźwięku.
rocket-parachute-flare: Rakieta spadochronowa. Rakieta do wzywania pomocy, która wznosi się na co najmniej 300 metrów i wyrzuca czerwoną flarę palącą się co najmniej 40 sekund.
hand-flare: Pochodnia ręczna. Czerwona flara do wzywania pomocy, która pali się co najmniej minutę i wskazuje ratownikom twoją dokładną pozycję.
iamsar: Międzynarodowy lotniczy i morski poradnik poszukiwania i ratowania. Tom III wozi się na statku; jest przeznaczony dla jednostek udzielających pomocy lub jej potrzebujących.
rescue-coordination-centre: Ratownicze centrum koordynacyjne. Ośrodek brzegowy, który organizuje akcje poszukiwawczo-ratownicze w swoim rejonie i nimi kieruje.
on-scene-coordinator: Koordynator na miejscu akcji. Osoba, często kapitan statku, wyznaczona do koordynowania jednostek prowadzących poszukiwania na miejscu zdarzenia.
search-datum: Punkt odniesienia poszukiwań. Najbardziej prawdopodobna pozycja poszukiwanych osób lub jednostki z uwzględnieniem dryfu. Na nim opiera się wzory poszukiwań.
expanding-square-search: Poszukiwanie metodą powiększającego się kwadratu. Jeden statek zaczyna w punkcie odniesienia i oddala się kwadratową spiralą o coraz dłuższych bokach.
sector-search: Poszukiwanie sektorowe. Przeszukiwanie małego obszaru halsami przecinającymi punkt odniesienia jak szprychy, z każdym zwrotem o 120 stopni w prawo.
hi-line: Linka prowadząca. Lekka, obciążona linka opuszczana ze śmigłowca, którą załoga naprowadza linę wciągarki. Nigdy nie wolno jej mocować.
