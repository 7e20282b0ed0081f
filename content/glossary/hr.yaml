chart-datum: Hidrografska nula. Razina od koje se mjere dubine i visine presušivanja na karti. Na kartama Admiraliteta obično je blizu najniže astronomske razine mora.
drying-height: Visina presušivanja. Visina iznad hidrografske nule objekta koji plima prekriva, a oseka otkriva. Na karti je podcrtana.
lowest-astronomical-tide: Najniža astronomska razina mora. Najniža predviđena razina pri prosječnom vremenu i bilo kojem položaju Sunca i Mjeseca.
spring-tide: Žive morske mijene (sizigij). Mijene velikog raspona i jakih struja, koje nastupaju dan-dva nakon mlađaka i uštapa.
neap-tide: Mrtve morske mijene (kvadratura). Mijene malog raspona i slabih struja, koje nastupaju ubrzo nakon prve i posljednje Mjesečeve četvrti.
tidal-stream: Struja morskih mijena. Vodoravno gibanje vode uzrokovano mijenama. Opisuje se smjerom prema kojem teče i brzinom.
set: Smjer struje. Smjer prema kojem teče morska struja ili struja morskih mijena, u stupnjevima od pravog sjevera.
leeway: Zanošenje zbog vjetra. Kut između kursa broda i njegova puta kroz vodu, koji nastaje jer vjetar gura brod bočno.
dead-reckoning: Zbrojena pozicija. Određuje se iz kursa i puta prevaljenog od posljednje opažene pozicije, bez uračunavanja struje i zanošenja.
estimated-position: Procijenjena pozicija. Zbrojena pozicija ispravljena za zanošenje zbog vjetra te za utjecaj morske struje ili struje morskih mijena.
running-fix: Pozicija u razmaku vremena. Dobiva se iz dviju stajnica opaženih u različito vrijeme, prijenosom prve uzduž puta broda.
cocked-hat: Trokut pogrešaka. Mali trokut koji nastaje kad se tri stajnice ne sijeku u jednoj točki. Velik trokut upozorava na pogrešku.
transit: Pokriveni smjer. Dva nepomična objekta s karte koja se vide u istom pravcu. Daje točnu stajnicu i omogućuje provjeru kompasa.
clearing-bearing: Sigurnosni azimut. Planirani granični azimut na objekt s karte. Dok je brod s njegove sigurne strane, izvan je opasnosti.
variation: Magnetska varijacija. Kut između pravog i magnetskog sjevera na nekom mjestu. Navedena je na karti i polako se mijenja s vremenom.
deviation: Devijacija. Kut između magnetskog i kompasnog sjevera, uzrokovan brodskim magnetizmom. Mijenja se s kursom.
course-to-steer: Kurs kormilarenja. Kurs kojim brod ostaje na planiranoj ruti nakon što se uračunaju struja morskih mijena, morska struja i zanošenje.
nautical-mile: Nautička milja. Jedinica za udaljenost na moru, jednaka 1852 metra, odnosno gotovo točno jednoj minuti geografske širine.
rhumb-line: Loksodroma. Crta koja sve meridijane siječe pod istim kutom. Na Mercatorovoj karti prikazuje se kao pravac.
great-circle: Velika kružnica. Kružnica na Zemlji sa središtem u središtu Zemlje. Njezin luk (ortodroma) najkraći je put između dvaju mjesta.
passage-plan: 'Plan putovanja. Plan od veza do veza koji se izrađuje i provodi u četiri faze: procjena, planiranje, izvršenje i nadzor.'
under-keel-clearance: Slobodni prostor ispod kobilice. Dubina vode između najniže točke broda i morskog dna.
air-draught: Nadvodna visina. Visina od vodne linije do najviše točke broda, o kojoj ovisi može li proći ispod mosta ili kabela.
parallel-indexing: Paralelno indeksiranje. Radarska provjera rute pri kojoj se odraz nepomičnog objekta drži na crti usporednoj s planiranom rutom.
notices-to-mariners: Oglasi za pomorce. Službene tjedne objave s ispravcima potrebnima za ažuriranje karata i navigacijskih publikacija.
ecdis: Informacijski sustav i prikaz elektroničkih karata. Odobrena oprema koja prikazuje službene elektroničke karte s pozicijom broda i može zamijeniti papirnate karte.
enc: Elektronička navigacijska karta. Službena vektorska karta za ECDIS, čiji objekti daju podatke na upit i mogu uključiti alarme.
safety-contour: Sigurnosna izobata. Izobata koju časnik odabire na ECDIS-u da odvoji sigurne vode od opasnih i da uključuje alarme.
gnss: Globalni navigacijski satelitski sustav. Svaki satelitski sustav koji daje poziciju u cijelom svijetu, npr. GPS ili Galileo.
arpa: Uređaj za automatsko radarsko plotiranje. Funkcija radara koja prati objekte i računa njihov kurs, brzinu i točku najbližeg mimoilaženja.
index-error: Pogreška indeksa. Pogreška sekstanta kad mu dva zrcala nisu usporedna dok je alhidada na nuli. Uračunava se u svako očitanje.
colregs: Međunarodna pravila o izbjegavanju sudara na moru. Pravila o kormilarenju, svjetlima, znakovima i signalima kojih se drže svi brodovi.
power-driven-vessel: Brod na mehanički pogon. Svaki brod koji se pokreće strojem. Jedrilica to postaje čim je pokreće motor.
sailing-vessel: Jedrenjak. Brod pod jedrima koji se za pogon ne služi strojem, čak i ako ga ima.
underway: Brod koji plovi. Nije usidren, privezan uz obalu ni nasukan. I brod koji pluta smatra se brodom koji plovi.
making-way: Kreće se kroz vodu, a ne stoji u njoj zaustavljen. Brod može ploviti u smislu Pravila, a da se ne kreće kroz vodu.
not-under-command: Brod nesposoban za manevriranje. Zbog izvanredne okolnosti, npr. kvara stroja ili kormila, ne može manevrirati prema Pravilima pa se ne može ukloniti s puta.
restricted-in-her-ability-to-manoeuvre: Brod ograničene sposobnosti manevriranja. Ne može se ukloniti s puta drugom brodu jer ga ograničava narav posla, npr. jaružanje ili polaganje kabela.
constrained-by-her-draught: Brod ograničen svojim gazom. Brod na mehanički pogon koji jedva može skrenuti s kursa zbog gaza u odnosu na dubinu i širinu plovne vode.
engaged-in-fishing: Brod koji ribari. Lovi mrežama, parangalima, koćama ili drugim priborom koji ograničava sposobnost manevriranja. Lov panulom ne ubraja se u to.
give-way-vessel: Brod koji ustupa put. Mora se ukloniti s puta drugom brodu pravodobnom i odlučnom radnjom.
stand-on-vessel: Brod s pravom puta. Isprva zadržava kurs i brzinu dok se drugi uklanja. Potom smije, a naposljetku i mora sam djelovati.
risk-of-collision: Rizik sudara. Postoji ako se kompasni azimut broda koji se približava gotovo ne mijenja ili ako ima ikakve sumnje.
close-quarters-situation: Opasna blizina. Približavanje pri kojem ostaje malo prostora ili vremena za izbjegavanje sudara. Pravila ne određuju točnu udaljenost.
safe-speed: Sigurnosna brzina. Brzina pri kojoj brod može pravilno djelovati radi izbjegavanja sudara i zaustaviti se na udaljenosti primjerenoj okolnostima.
look-out: Izviđanje. Stalno motrenje vidom, sluhom i svim raspoloživim sredstvima radi procjene situacije i rizika sudara.
restricted-visibility: Smanjena vidljivost. Svako stanje u kojem vidljivost ograničavaju magla, sumaglica, snijeg, jak pljusak, pješčana oluja ili što slično.
in-sight-of-one-another: Brodovi koji se vide. Dva broda od kojih se jedan može okom opaziti s drugoga. Otkrivanje radarom ili AIS-om ne računa se.
overtaking: Pretjecanje. Prilaženje drugom brodu iz smjera više od 22,5 stupnjeva iza njegove subočice, odakle se noću vidi samo njegovo krmeno svjetlo.
head-on-situation: Položaj u protukursu. Dva broda na mehanički pogon susreću se u suprotnim ili gotovo suprotnim kursovima uz rizik sudara. Oba moraju skrenuti udesno.
crossing-situation: Položaj presijecanja kursova. Dva broda na mehanički pogon presijecaju kursove uz rizik sudara. Put ustupa onaj kojem je drugi s desne strane.
traffic-separation-scheme: Sustav odijeljenog prometa. Mjera usmjeravanja koja razdvaja suprotne tokove prometa dajući svakome njegov jednosmjerni plovni put.
inshore-traffic-zone: Zona obalnog prometa. Područje između sustava odijeljenog prometa i obale, kojim se tranzitni promet u pravilu ne bi smio služiti.
not-impede: Ne ometati. Djelovati dovoljno rano da drugom brodu ostane dosta prostora za siguran prolaz, po mogućnosti prije nego što nastane rizik sudara.
closest-point-of-approach: Najmanja udaljenost mimoilaženja. Najmanji razmak na kojem će se naći dva broda ako oba zadrže kurs i brzinu.
aspect: 'Aspekt. Način na koji je drugi brod okrenut prema vama: pramčani kut na vaš brod mjeren od njegova pramca.'
abaft-the-beam: Iza subočice. U smjeru bližem krmi od crte okomite na uzdužnicu broda.
masthead-light: Jarbolno svjetlo. Bijelo svjetlo iznad uzdužnice koje svijetli u luku od 225 stupnjeva, od pramca do 22,5 stupnjeva iza subočice sa svake strane.
sidelight: Bočno svjetlo. Zeleno na desnoj ili crveno na lijevoj strani, koje svijetli u luku od 112,5 stupnjeva, od pramca do iza subočice.
sternlight: Krmeno svjetlo. Bijelo svjetlo na krmi koje svijetli u luku od 135 stupnjeva, po 67,5 stupnjeva na svaku stranu od smjera ravno po krmi.
towing-light: Svjetlo za tegljenje. Žuto svjetlo istog luka kao krmeno, koje iznad njega pokazuje brod koji tegli po krmi.
all-round-light: Svjetlo vidljivo sa svih strana. Neprekinuto svijetli u svih 360 stupnjeva obzora.
anchor-light: Sidreno svjetlo. Bijelo svjetlo usidrenog broda, vidljivo sa svih strana. Brod od 50 metara ili dulji pokazuje dva, a pramčano je više.
day-shape: Dnevni znak. Crna kugla, stožac, valjak ili romb kojim brod danju pokazuje drugima što radi.
short-blast: Kratki zvuk. Zvuk zviždaljke od oko jedne sekunde, koji se rabi u signalima manevriranja, upozorenja i za maglu.
prolonged-blast: Dugi zvuk. Zvuk zviždaljke od četiri do šest sekundi, koji se rabi u magli, pred nepreglednim zavojima i u signalima pretjecanja.
fog-signal: Signal za maglu. Zvučni signal koji brod daje u određenim razmacima u području smanjene vidljivosti ili blizu njega, da javi svoju prisutnost i što radi.
length-of-tow: Duljina teglja. Udaljenost od krme broda koji tegli do stražnjega kraja teglja. Kad prelazi 200 metara, svjetla i znakovi se mijenjaju.
composite-unit: Sastavljena cjelina. Brod koji potiskuje i brod ispred njega, spojeni tako čvrsto da se smatraju jednim brodom na mehanički pogon.
trawling: Koćarenje. Ribolov povlačenjem mreže ili drugog pribora kroz vodu. Koćarica pokazuje zeleno svjetlo iznad bijeloga, oba vidljiva sa svih strana.
iala: Međunarodna organizacija za sredstva pomorske signalizacije. Njezin sustav oznaka dijeli svijet na regiju A i regiju B.
lateral-mark: Lateralna (bočna) oznaka. Crvena ili zelena oznaka na jednoj strani plovnog puta. Pri uplovljavanju crvena je lijevo u regiji A, a desno u regiji B.
cardinal-mark: 'Kardinalna (osnovna) oznaka. Crno-žuta oznaka: sjeverna, istočna, južna ili zapadna. Sigurne su vode s one njezine strane po kojoj je nazvana.'
isolated-danger-mark: Oznaka usamljene opasnosti. Crna oznaka s crvenim pojasevima i dvjema crnim kuglama, postavljena na maloj opasnosti oko koje je svuda plovno.
safe-water-mark: Oznaka sigurnih voda. Oznaka s crvenim i bijelim okomitim prugama oko koje je svuda plovno, često na početku plovnog puta.
special-mark: Posebna oznaka. Žuta oznaka za posebno područje ili objekt, npr. kabel, uzgajalište ribe ili zonu za skijanje na vodi.
preferred-channel-mark: Oznaka glavnog plovnog puta. Lateralna oznaka s pojasom druge boje, koja na račvanju plovnog puta pokazuje glavni smjer.
emergency-wreck-buoy: Plutača za hitno označavanje podrtine. Ima plave i žute okomite pruge te naizmjenično plavo i žuto svjetlo, a privremeno se postavlja na novu podrtinu.
direction-of-buoyage: Smjer označavanja. Smjer prema kojem se određuju lijeva i desna strana plovnog puta, obično smjer broda koji dolazi s mora.
topmark: Znak na vrhu. Lik na vrhu plutače ili čvrste oznake, npr. stožac, valjak ili kugla, po kojem se oznaka prepoznaje danju.
occulting: Svjetlo na prekide. Gasi se u pravilnim razmacima, a svijetli dulje nego što je ugašeno.
isophase: Izofazno svjetlo. Svjetlo i tama traju jednako dugo. Na karti se označava s Iso.
sector-light: Sektorsko svjetlo. Pokazuje različite boje u različitim sektorima i tako označava siguran plovni put i opasnosti uz njega.
leading-lights: Svjetla pokrivenog smjera. Dva svjetla, od kojih je stražnje više, koja su u istom pravcu kad je brod na sigurnoj ruti.
nominal-range: Nominalni domet. Udaljenost s koje se svjetlo vidi pri meteorološkoj vidljivosti od 10 nautičkih milja. Taj se domet navodi na kartama.
dipping-distance: Geografski domet svjetla. Udaljenost na kojoj se svjetlo upravo pojavljuje ili nestaje na obzoru. Ovisi o visini svjetla i visini oka.
racon: Radarski far. Odgovara na impuls brodskog radara i na zaslonu se vidi kao Morseovo slovo iza svoje pozicije.
officer-of-the-watch: Časnik plovidbene straže. Časnik palube koji vodi stražu, zastupa zapovjednika i za to vrijeme odgovara za sigurnu plovidbu.
standing-orders: Stalne naredbe zapovjednika. Pisane upute o držanju straže na brodu, koje čita i potpisuje svaki časnik straže.
night-orders: Noćne naredbe. Pisane upute zapovjednika za određenu noć ili razdoblje, koje dopunjuju stalne naredbe.
the-con: Upravljanje brodom, tj. njegovim kursom i brzinom. U svakom ga trenutku ima samo jedna osoba, a predaje se jasnim riječima.
bridge-resource-management: Upravljanje resursima na mostu. Dobro korištenje svih ljudi, opreme i podataka na mostu, kako bi se pogreška pojedinca uočila prije nego što nanese štetu.
situational-awareness: Svijest o situaciji. Znati što se događa oko broda, razumjeti što to znači i predvidjeti što slijedi.
closed-loop-communication: Komunikacija zatvorene petlje. Naredba se izda, sasluša se njezino ponavljanje i potvrdi, pa obje osobe znaju da je shvaćena.
error-chain: Lanac pogrešaka. Niz malih pogrešaka ili kvarova koji zajedno vode do nezgode. Prekid bilo koje karike može je spriječiti.
authority-gradient: Gradijent autoriteta. Razlika u moći između nadređenih i podređenih članova tima. Ako je prevelika, podređeni se ne usude progovoriti.
bnwas: Alarmni sustav plovidbene straže na mostu. Oprema koja uzbunjuje ostale na brodu ako osoba na straži prestane reagirati.
ais: Sustav automatske identifikacije. VHF oprema koja s drugim brodovima i obalnim postajama automatski razmjenjuje identitet, poziciju, kurs i brzinu.
vessel-traffic-service: Služba nadzora i upravljanja pomorskim prometom. Obalna služba koja prati brodove u luci ili prometnom području i daje im obavijesti, savjete ili upute.
pilot-card: Peljarska karta. Sažetak dimenzija, gaza, strojeva i manevarskih svojstava broda, koji se predaje peljaru pri ukrcaju.
non-follow-up: Kormilarenje bez praćenja. Način rada u kojem se kormilo otklanja dok se drži ručica, a ostaje u tom položaju kad se ona pusti.
echo-sounder: Ultrazvučni dubinomjer. Uređaj koji mjeri dubinu prema vremenu potrebnom zvučnom impulsu do dna i natrag.
anchor-watch: Sidrena straža. Straža na sidru tijekom koje se provjeravaju pozicija broda, vrijeme, okolni promet te vlastita svjetla i znakovi.
isobar: Izobara. Crta na vremenskoj karti koja spaja mjesta jednakog tlaka. Što su izobare gušće, vjetar je jači.
depression: Ciklona. Područje niskog tlaka koje obično donosi oblake, kišu i jak vjetar. Na sjevernoj polutki vjetar oko nje puše suprotno od kazaljke na satu.
anticyclone: Anticiklona. Područje visokog tlaka, obično sa stabilnim vremenom. Na sjevernoj polutki vjetar oko nje puše u smjeru kazaljke na satu.
warm-front: Topla fronta. Granica na kojoj topli zrak napreduje i diže se iznad hladnijega, donoseći sve niže oblake, trajnu kišu i slabiju vidljivost.
cold-front: Hladna fronta. Granica na kojoj se hladni zrak podvlači pod topliji, donoseći jaku kišu i nalete vjetra, a zatim razvedravanje s pljuskovima.
occluded-front: Fronta okluzije. Nastaje kad hladna fronta sustigne toplu i podigne topli zrak s površine.
veering: Skretanje vjetra u smjeru kazaljke na satu, npr. s jugozapadnog na sjeverozapadni.
backing: Skretanje vjetra suprotno od kazaljke na satu, npr. sa zapadnog na jugozapadni.
buys-ballots-law: Buys Ballotovo pravilo. Okrenete li leđa vjetru, niski tlak vam je slijeva na sjevernoj polutki, a zdesna na južnoj.
dew-point: Rosište. Temperatura do koje se zrak mora ohladiti da postane zasićen, pa počinju nastajati magla, oblaci ili rosa.
advection-fog: Advekcijska magla. Nastaje kad topao, vlažan zrak prelazi preko hladnijeg mora. Može trajati danima, čak i uz umjereno jak vjetar.
radiation-fog: Radijacijska magla. Nastaje nad kopnom za vedrih, tihih noći dok se tlo hladi. Može se proširiti nad rijeke i obalne vode.
katabatic-wind: Katabatički vjetar. Hladan, gust zrak koji se spušta niz padinu, često noću, i može iznenada pogoditi sidrište.
sea-breeze: Zmorac. Danji vjetar koji puše s mora prema kopnu jer se kopno zagrijava brže od vode.
squall: Nevera. Naglo i snažno pojačanje vjetra koje traje najmanje minutu, često uz jaku kišu i promjenu smjera.
beaufort-scale: Beaufortova ljestvica. Ljestvica jačine vjetra od 0 (tišina) do 12 (orkan), koja se može procijeniti po izgledu mora.
apparent-wind: Prividni vjetar. Vjetar koji se osjeća na brodu u vožnji, rezultanta pravog vjetra i vjetra vožnje.
fetch: Privjetrište. Duljina otvorene vode nad kojom vjetar puše. Što je privjetrište dulje, valovi su veći.
swell: Mrtvo more. Dugi, pravilni valovi koje je stvorio vjetar što je puhao drugdje ili ranije.
tropical-revolving-storm: Tropski ciklon. Snažan sustav niskog tlaka koji nastaje nad toplim tropskim morima. Najjači se zovu uragani, tajfuni ili cikloni.
dangerous-semicircle: Opasni polukrug. Polovica tropskog ciklona u kojoj je vjetar najjači i tjera brod prema njegovoj putanji. Na sjevernoj polutki to je desna polovica.
synoptic-chart: Sinoptička karta. Vremenska karta koja prikazuje izobare, baričke sustave i fronte nad širokim područjem u jednom trenutku.
displacement: Deplasman (istisnina). Ukupna težina broda i svega na njemu, jednaka težini vode koju istiskuje.
deadweight: 'Nosivost. Težina koju brod nosi, npr. gorivo, voda, zalihe i ljudi: deplasman umanjen za težinu praznog broda.'
lightship: Prazan brod. Težina potpuno opremljenog broda bez goriva, vode, zaliha, posade i gostiju.
draught: Gaz. Okomita udaljenost od vodne linije do najnižeg dijela kobilice.
freeboard: Nadvođe. Okomita udaljenost od vodne linije do ruba glavne vodonepropusne palube, mjerena na sredini broda.
reserve-buoyancy: Rezervni uzgon. Obujam vodonepropusnih prostora iznad vodne linije, koji održava brod na površini kad se doda težina ili prodre voda.
trim: Trim. Razlika između gaza na pramcu i gaza na krmi. Brod s većim gazom na krmi je zatežan.
centre-of-gravity: Težište sustava. Točka G, u kojoj cijela težina broda djeluje okomito prema dolje.
centre-of-buoyancy: Težište istisnine. Točka B, središte obujma uronjenog dijela trupa, u kojoj uzgon djeluje okomito prema gore.
metacentre: Metacentar. Točka M, u kojoj pravac djelovanja uzgona siječe simetralu broda pri malom kutu nagiba.
metacentric-height: Metacentarska visina (GM). Udaljenost od težišta sustava uvis do metacentra, mjera stabilnosti pri malim kutovima nagiba.
righting-lever: Poluga stabilnosti (GZ). Vodoravna udaljenost između pravaca djelovanja težine i uzgona nagnutog broda. Ona ga vraća u uspravan položaj.
free-surface-effect: Utjecaj slobodnih površina. Gubitak stabilnosti zbog prelijevanja tekućine u djelomično punom tanku ili prostoru pri nagibanju broda.
heel: Bočni nagib uzrokovan vanjskom silom, npr. vjetrom, valovima ili oštrim okretom.
list: Stalni nagib na jedan bok, uzrokovan težinama smještenima izvan simetrale broda.
angle-of-loll: Kut nagiba na kojem se umiri brod s negativnom početnom stabilnošću. Brod se može prebaciti na isti kut na drugom boku.
stiff-vessel: Prestabilan (krut) brod. Ima veliku metacentarsku visinu, brzo se uspravlja, a valja se kratko i naglo.
tender-vessel: Slabo stabilan (mekan) brod. Ima malu metacentarsku visinu, lako se naginje, a valja se dugo i sporo.
angle-of-vanishing-stability: Kut gubitka stabilnosti. Kut nagiba pri kojem poluga stabilnosti pada na nulu. Prijeđe li ga, brod će se prevrnuti.
downflooding: Naplavljivanje. Prodor vode u trup kroz otvor koji se ne može vremenski nepropusno zatvoriti, kad se brod toliko nagne da otvor uroni.
watertight: Vodonepropustan. Ne propušta vodu ni u jednom smjeru, čak ni pod tlakom naplavljenog odjeljka.
weathertight: Vremenski nepropustan. Ne propušta kišu, morsku prašinu ni valove ni pri kakvom stanju mora, ali nije građen da ostane pod vodom.
broaching: Naglo, nekontrolirano okretanje broda bokom na valove dok plovi s teškim morem u krmu.
length-overall: Duljina preko svega. Najveća duljina broda, od krajnje točke pramca do krajnje točke krme.
gross-tonnage: Bruto tonaža. Mjera ukupnog obujma zatvorenih prostora broda, a ne njegove težine. O njoj ovisi koji se propisi na njega primjenjuju.
load-line: Teretna linija (oznaka nadvođa). Oznaka na boku broda koja pokazuje najveći gaz do kojeg se smije nakrcati.
bulkhead: Pregrada. Okomita stijenka unutar broda. Dijeli ga na odjeljke, daje mu čvrstoću i može zadržati vodu ili vatru.
collision-bulkhead: Sudarna pregrada. Čvrsta vodonepropusna pregrada najbliža pramcu, koja ograničava naplavljivanje ako se pramac ošteti.
sheer: Skok (uzvoj) palube. Uzdizanje palube od sredine broda prema pramcu i krmi.
camber: Preluk palube. Zakrivljenost od simetrale prema bokovima, zbog koje voda otječe.
hogging: Pregib. Savijanje trupa pri kojem se sredina diže, a krajevi spuštaju, kao na brijegu vala na sredini broda.
sagging: Progib. Savijanje trupa pri kojem se sredina spušta, a krajevi dižu, kao u dolu vala na sredini broda.
racking: Poprečno izobličenje presjeka trupa zbog valjanja. Odupiru mu se pregrade te koljena između rebara i sponja.
panting: Ugibanje oplate blizu pramca prema unutra i prema van, zbog promjena tlaka vode pri posrtanju.
pounding: Udaranje pramca. Snažni udarci pramčanog dijela dna o more pri posrtanju broda.
bilge: Kaljuža. Najniži dio unutrašnjosti trupa, gdje se skupljaju procurjela voda i ulje.
seacock: Oplatni ventil (kingston). Ventil na mjestu gdje cijev prolazi kroz trup, kojim se zatvara ulaz mora.
freeing-port: Otvor za otjecanje. Otvor u punoj ogradi kroz koji more s palube brzo otječe.
galvanic-corrosion: Galvanska korozija. Trošenje manje plemenitog od dvaju različitih metala koji su u električnom dodiru u morskoj vodi.
sacrificial-anode: Žrtvena anoda (protektor). Blok cinka, aluminija ili magnezija koji korodira umjesto trupa, osovina i vijaka.
safe-working-load: Dopušteno radno opterećenje. Najveći teret za koji je oprema za dizanje certificirana u redovitoj uporabi.
pivot-point: Točka okretanja. Točka oko koje se brod naizgled okreće. U vožnji naprijed bliže je pramcu, a u vožnji krmom bliže krmi.
transverse-thrust: Bočni poriv (izboj) vijka. U vožnji krmom desnokretni vijak s fiksnim krilima izbija krmu ulijevo.
turning-circle: Krug okreta. Putanja kojom se brod kreće kad se kormilo otkloni i tako zadrži.
steerage-way: Najmanja upravljiva brzina. Brzina kroz vodu dovoljna da brod sluša kormilo.
windage: Površina izložena vjetru. Površina nadvodnog dijela broda na koju vjetar može djelovati.
squat: Dodatni zagažaj (čučanj). Uranjanje i promjena trima broda koji plovi u plitkoj vodi. Raste približno s kvadratom brzine.
bank-effect: Utjecaj obale. U blizini obale pramac broda u vožnji biva odbijen, a krma privučena.
interaction: Međudjelovanje brodova. Odbijanje i privlačenje brodova koji prolaze blizu, zbog tlaka vode oko njihovih trupova.
scope: Duljina ispuštenog sidrenog lanca u odnosu na dubinu.
shackle-of-cable: Uza. Standardna duljina sidrenog lanca od 15 hvati, što je oko 27,5 metara.
catenary: Lančanica. Krivulja u kojoj visi sidreni lanac ili uže za tegljenje. Ublažava trzaje i drži silu na sidro vodoravnom.
windlass: Sidreno vitlo. Motorno vitlo na pramčanoj palubi koje spušta i diže sidro i lanac.
brought-up: 'Kaže se za brod koji je legao na sidro: lanac se napeo, zatim popustio, a sidro drži.'
dragging-anchor: Oranje sidra. Brod se pomiče s pozicije jer sidro klizi po dnu umjesto da drži.
swinging-circle: Krug okretanja na sidru. Područje koje usidreni brod može prijeći. Polumjer mu je duljina ispuštenog lanca uvećana za duljinu broda.
spring-line: Špring. Privezno uže položeno uzduž boka, koje sprječava pomicanje broda na vezu naprijed ili natrag.
mediterranean-moor: Mediteranski vez (četverovez). Privez krmom uz obalu, pri čemu pramac drže sidra ili muring.
snap-back: Povratni udar užeta. Silovit trzaj užeta koje pukne pod opterećenjem. Može ubiti svakoga tko mu stoji na putu.
bight: Petlja ili labavi zavoj užeta. Nikad ne stojte u njoj jer se može stegnuti bez upozorenja.
pilot-ladder: Peljarske ljestve. Ljestve od užadi s krutim gazištima i prečkama protiv uvrtanja, izrađene i postavljene prema međunarodnim normama za siguran ukrcaj peljara.
tender: Pomoćna brodica. Mala brodica koju jahta nosi ili tegli, za prijevoz ljudi i zaliha te za vodene sportove.
kill-cord: Sigurnosna uzica. Spaja voditelja brodice s prekidačem i gasi motor ako voditelj bude odbačen od upravljača.
personal-watercraft: Vodeni skuter. Malo plovilo na vodomlazni pogon na kojem se sjedi ili stoji, umjesto da se boravi u njemu.
rib: Gumenjak s krutim dnom. Brza otvorena brodica s čvrstim trupom i zračnim tubusima uz bokove.
davit: Soha. Dizalica ili krak koji brodicu ili splav za spašavanje iznosi preko boka radi spuštanja i podizanja.
painter: Privezaljka. Uže pričvršćeno za pramac brodice ili za splav za spašavanje, kojim se ona veže ili tegli.
lee: Zavjetrina. Strana broda ili kopna zaklonjena od vjetra. Jahta pravi zavjetrinu da zaštiti brodicu uz bok.
towing-bridle: Uzda za tegljenje. Uže s dva kraka koje dijeli opterećenje na dvije čvrste točke i pomaže da tegalj ide ravno.
passerelle: Pasarela. Mostić jahte koji se obično pruža s krme na obalu kad je privezana krmom.
passenger: Putnik. Svaka osoba na brodu osim zapovjednika, osoba zaposlenih na poslovima broda i djece mlađe od godinu dana.
decompression-illness: Dekompresijska bolest. Ozljeda zbog mjehurića plina koji nastaju u tijelu ronioca tijekom izrona ili nakon njega. Potrebni su kisik i hitan liječnički savjet.
thermal-runaway: Toplinski bijeg. Nekontrolirano samozagrijavanje litij-ionske baterije, koje oslobađa otrovan, zapaljiv plin i može izazvati požar ili eksploziju.
solas: Međunarodna konvencija o zaštiti ljudskih života na moru. Propisuje najmanje zahtjeve za gradnju, opremanje i rad brodova.
yacht-code: Kodeks za jahte. Sigurnosna norma skupine Red Ensign Group za velike komercijalne jahte, priznata kao jednakovrijedna konvencijama pisanima za trgovačke brodove.
life-saving-appliances: Sredstva za spašavanje. Oprema za spašavanje ljudi koji se nađu u moru ili napuštaju brod, npr. prsluci, koluti i splavi za spašavanje.
muster-list: Raspored za uzbunu. Istaknuti popis koji navodi signale za uzbunu te kamo svaki član posade ide i što radi u slučaju nužde.
muster-station: Zborno mjesto. Mjesto na kojem se posada i gosti okupljaju i prebrojavaju kad se oglasi uzbuna.
general-emergency-alarm: Opća uzbuna. Sedam ili više kratkih zvukova, a zatim jedan dugi, brodskom zviždaljkom i alarmnim zvonima. Poziva sve na zborna mjesta.
liferaft: Splav za spašavanje. Plovilo na napuhavanje sa šatorom i opremom za nuždu, koje ljude nakon napuštanja broda drži izvan vode.
hydrostatic-release-unit: Hidrostatski otpuštač. Uređaj koji pod tlakom vode sam oslobađa splav ili radioplutaču prije nego što je brod koji tone povuče dublje od četiri metra.
weak-link: Slaba karika. Drži privezaljku dok se splav ne napuše, a zatim puca kako je brod koji tone ne bi povukao sa sobom.
immersion-suit: Hidrotermo odijelo. Vodonepropusno odijelo koje pokriva cijelo tijelo osim lica i usporava gubitak topline u hladnoj vodi.
rescue-boat: Brodica za prikupljanje. Brodica spremna za brzo spuštanje, za izvlačenje ljudi iz mora i okupljanje splavi za spašavanje.
cold-shock: Šok od hladnoće. Hvatanje zraka, ubrzano disanje i opterećenje srca u prvim minutama nakon ulaska u hladnu vodu.
hypothermia: Pothlađenost (hipotermija). Opasan pad unutarnje temperature tijela ispod 35 °C, koji izaziva smetenost i može dovesti do smrti.
risk-assessment: Procjena rizika. Pomno razmatranje onoga što pri nekom poslu može nanijeti štetu, koliko je to vjerojatno i ozbiljno te kojim se mjerama suzbija.
permit-to-work: Dozvola za rad. Potpisan, vremenski ograničen dokument koji potvrđuje da su mjere opreza provedene prije početka opasnog posla.
toolbox-talk: Dogovor prije posla. Kratke upute neposredno prije rada, kako bi svi uključeni razumjeli zadatak, opasnosti i svoju ulogu.
enclosed-space: Zatvoreni prostor. Prostor s ograničenim otvorima i slabom ventilacijom, koji nije predviđen za stalni rad. Njegova atmosfera može biti smrtonosna.
coswp: Kodeks sigurnog rada za pomorce trgovačke mornarice. Službene britanske smjernice o zaštiti zdravlja i sigurnosti na brodu.
fire-tetrahedron: 'Požarni tetraedar. Četiri uvjeta gorenja: goriva tvar, toplina, kisik i kemijska lančana reakcija. Ukloni li se bilo koji, vatra se gasi.'
flashpoint: Plamište. Najniža temperatura pri kojoj tekućina ispušta dovoljno para da nakratko planu kad im se prinese plamen.
boundary-cooling: Hlađenje graničnih površina. Polijevanje paluba i pregrada oko požara izvana, da se toplina ne proširi na susjedne prostore.
fire-damper: Protupožarna zaklopka. Zatvara ventilacijski kanal, prekida dovod zraka i sprječava širenje dima i plamena.
fire-main: Glavni protupožarni cjevovod. Dovodi morsku vodu pod tlakom od protupožarnih pumpi do hidranata po cijelom brodu.
fire-control-plan: Plan protupožarne zaštite. Nacrt svake palube s protupožarnim pregradama, vatrodojavom, opremom za gašenje, upravljanjem ventilacijom i putovima bijega.
breathing-apparatus: Dišni aparat. Maska i boca sa stlačenim zrakom, koje osposobljenoj osobi omogućuju rad u dimu ili opasnoj atmosferi.
eebd: Dišni aparat za bijeg u nuždi. Kapuljača sa zrakom za najmanje deset minuta, samo za bijeg, nikad za gašenje požara ili ulazak u prostor.
international-shore-connection: Međunarodna priključnica za kopno. Standardna prirubnica preko koje se voda s kopna ili drugog broda tlači u protupožarni cjevovod.
quick-closing-valve: Brzozatvarajući ventil. Ventil na tanku goriva koji se može zatvoriti izvan prostora, da se u požaru prekine dotok goriva.
williamson-turn: 'Williamsonov okret. Manevar „čovjek u moru”: kormilo sasvim na jednu stranu, a nakon otklona od 60 stupnjeva s kursa sasvim na drugu, za povratak istom rutom.'
scharnow-turn: 'Scharnowljev okret. Povratak na rutu po osobu koja je pala ranije: kormilo sasvim na jednu stranu, a nakon otklona od 240 stupnjeva s kursa sasvim na drugu.'
blackout: Potpuni nestanak glavnog električnog napajanja, zbog kojeg mogu stati i pogon, kormilarenje i navigacijska oprema.
salvage: Spašavanje imovine. Dobrovoljna pomoć kojom se brod ili imovina spašava iz opasnosti na moru i za koju spašavatelj može tražiti nagradu.
marpol: Međunarodna konvencija o sprječavanju onečišćenja s brodova. Njezinih šest priloga obuhvaća ulja, štetne tekućine, pakirane tvari, fekalne vode, smeće i zrak.
special-area: Posebno područje. Morsko područje u kojem MARPOL strože ograničava ispuštanja zbog njegove ekologije, značajki voda ili prometa.
emission-control-area: Područje kontrole emisija. Morsko područje sa strožim ograničenjima sumpora, čestica ili dušikovih oksida u ispušnim plinovima broda.
nearest-land: Najbliže kopno. Polazna crta od koje se mjeri teritorijalno more države. Udaljenosti za ispuštanje prema MARPOL-u računaju se od nje, ne uvijek od obale.
oil-record-book: Knjiga o uljima. Službena evidencija brodskih radnji s uljem, npr. ukrcaja goriva, zbrinjavanja taloga i ispuštanja kaljužne vode.
oily-water-separator: Separator zauljenih voda. Uređaj koji odvaja ulje iz kaljužne vode, tako da ga u ispuštenoj vodi nema više od 15 dijelova na milijun.
sopep: Brodski plan za slučaj onečišćenja uljem. Odobreni plan koji posadi nalaže kako suzbiti i prijaviti izljev ulja.
bunkering: Ukrcaj goriva ili ulja za podmazivanje, prema kontrolnoj listi koja štiti od izljeva i požara.
garbage-record-book: Knjiga o smeću. Službena evidencija svakog ispuštanja, predaje na kopno, spaljivanja ili slučajnog gubitka brodskog smeća.
sewage: Fekalne (crne) vode. Otpadne vode iz zahoda, pisoara i medicinskih prostorija te sve vode pomiješane s njima. Njihovo ispuštanje uređuje Prilog IV. MARPOL-a.
grey-water: Sive vode. Otpadne vode iz tuševa, umivaonika, praonica i kuhinja. MARPOL ih ne uređuje, ali lokalni propisi to često čine.
ballast-water: Balastne vode. Voda ukrcana radi podešavanja trima, gaza ili stabilnosti. Može prenijeti štetne vrste iz jednog mora u drugo.
imo: Međunarodna pomorska organizacija. Agencija Ujedinjenih naroda koja donosi konvencije o sigurnosti, sigurnosnoj zaštiti i onečišćenju na moru.
mca: Agencija za pomorstvo i obalnu stražu. Britansko tijelo koje provodi norme pomorske sigurnosti, izdaje svjedodžbe pomorcima i vodi obalnu stražu.
maib: Ured za istraživanje pomorskih nesreća. Britansko tijelo koje istražuje nesreće na moru radi veće sigurnosti, a ne radi utvrđivanja krivnje.
flag-state: Država zastave. Država u kojoj je brod upisan, čiji zakoni vrijede na njemu i koja mu izdaje svjedodžbe.
port-state-control: Nadzor države luke. Pregled stranih brodova u lukama neke države radi provjere udovoljavaju li međunarodnim konvencijama. Nesiguran brod može se zadržati.
classification-society: Klasifikacijsko društvo. Neovisna organizacija koja donosi tehnička pravila za trup i strojeve te prema njima pregledava brodove.
merchant-shipping-notice: Britanska obavijest za trgovačku mornaricu s tehničkim pojedinostima nekog propisa. Obvezujuća je kad se propis na nju poziva.
marine-guidance-note: Britanske pomorske smjernice sa savjetima i preporukama o sigurnosti, sprječavanju onečišćenja i poštovanju zakona.
ism-code: ISM kodeks, Međunarodni kodeks upravljanja sigurnošću. Od kompanije zahtijeva dokumentiran sustav za siguran rad i sprječavanje onečišćenja.
safety-management-system: Sustav upravljanja sigurnošću. Dokumentirana načela i postupci kompanije za siguran rad brodova, postupanje u nuždi i učenje iz nezgoda.
designated-person-ashore: Ovlaštena osoba na kopnu. Povezuje posadu s najvišom upravom kompanije te prati sigurnost i sprječavanje onečišćenja na svakom brodu.
document-of-compliance: Potvrda o usklađenosti. Isprava koja dokazuje da kompanija udovoljava ISM kodeksu. Svaki njezin brod ima presliku.
non-conformity: Nesukladnost. Stanje u kojem objektivni dokazi pokazuju da neki zahtjev sustava upravljanja sigurnošću nije ispunjen.
near-miss: Izbjegnuta nezgoda. Događaj koji je mogao uzrokovati ozljedu, štetu ili onečišćenje, ali nije. Prijavljuje se kako bi drugi iz njega učili.
mlc: Konvencija o radu pomoraca iz 2006. Utvrđuje najmanja prava pomoraca u pogledu zaposlenja, odmora, smještaja, zdravlja i socijalne skrbi.
seafarer-employment-agreement: Ugovor o radu pomorca. Pisani ugovor između pomorca i brodovlasnika koji uređuje plaću, dopust, otkazni rok i povratno putovanje.
hours-of-rest: Sati odmora. Vrijeme izvan dužnosti. Uobičajeni je minimum 10 sati u bilo koja 24 sata i 77 sati u bilo kojih sedam dana.
stcw: Međunarodna konvencija o standardima izobrazbe, izdavanju svjedodžbi i držanju straže pomoraca. Propisuje osposobljenost pomoraca i norme držanja straže.
isps-code: ISPS kodeks, Međunarodni kodeks o sigurnosnoj zaštiti brodova i luka. Određuje tri stupnja sigurnosne zaštite te zahtijeva planove zaštite i za nju odgovorne časnike.
official-log-book: Službeni brodski dnevnik. Zakonska evidencija koju traži država zastave, a obuhvaća npr. vježbe, preglede, smjene posade, nezgode, rođenja i smrti.
gmdss: Svjetski pomorski sustav za pogibelj i sigurnost. Radijska i satelitska sredstva za uzbunjivanje i primanje sigurnosnih obavijesti bilo gdje na moru.
sea-area-a1: Morsko područje A1. Područje u dometu barem jedne obalne VHF postaje koja neprekidno bdije nad DSC uzbunama.
digital-selective-calling: Digitalni selektivni poziv. Radijski sustav koji jednoj postaji ili svima šalje kratku digitalnu uzbunu ili poziv s identitetom broda.
mmsi: Identifikacijski broj pomorske pokretne službe. Deveteroznamenkasti broj koji označava brod ili obalnu postaju u DSC-u i AIS-u.
mayday: Govorni signal pogibelji. Rabi se kad je brod ili osoba u ozbiljnoj i neposrednoj opasnosti i pomoć treba odmah.
mayday-relay: Prosljeđivanje poruke pogibelji. Poruka koju jedna postaja šalje u ime drugog broda ili osobe u pogibelji.
pan-pan: Govorni signal hitnosti. Najavljuje vrlo hitnu poruku o sigurnosti broda ili osobe kad još nije riječ o pogibelji.
securite: Govorni signal sigurnosti. Prethodi važnom navigacijskom ili meteorološkom upozorenju.
seelonce-mayday: Govorna naredba kojom se na kanalu nalaže radijska tišina dok traje promet pogibelji.
epirb: Radioplutača za označavanje mjesta pogibelji. Plutajući odašiljač koji preko satelita na 406 MHz šalje uzbunu i identitet broda.
sart: Radarski transponder za traganje i spašavanje. Navodi spašavatelje do preživjelih nizom od dvanaest točaka na zaslonu radara u X-pojasu.
navtex: Sustav koji u obalnim vodama automatski prima navigacijska upozorenja i vremenske prognoze u obliku teksta, na engleskom na 518 kHz.
maritime-safety-information: Pomorske sigurnosne informacije. Navigacijska i vremenska upozorenja, prognoze i druge hitne sigurnosne poruke koje se odašilju brodovima.
smcp: Standardni pomorski komunikacijski izrazi. IMO-ovi jednostavni, ustaljeni engleski izrazi za jasno sporazumijevanje među brodovima, s obalom i na brodu.
simplex: Simpleks. Radijska veza na jednoj frekvenciji, pri kojoj dvije postaje moraju govoriti naizmjence.
international-code-of-signals: Međunarodni signalni kodeks. Sustav slova i brojeva koji se šalju zastavama, svjetlom, zvukom ili radijem, s istim značenjem u svakom jeziku.
flag-hoist: Signal zastavama. Jedna ili više signalnih zastava podignutih zajedno na istoj podigači, koje se čitaju odozgo prema dolje.
answering-pennant: Plamenac odgovora. Plamenac s crvenim i bijelim prugama, koji se diže dopola kad se signal opazi, a do vrha kad se razumije.
substitute: Ponavljač. Trokutasta zastava koja ponavlja neku prethodnu u istom signalu, pa je dovoljan jedan komplet zastava.
ensign: Zastava državne pripadnosti. Pokazuje kojoj državi brod pripada, a obično se vije na krmi ili blizu nje.
courtesy-flag: Kurtoazna zastava. Pomorska zastava zemlje koja se posjećuje, istaknuta u znak poštovanja s desne strane jarbola.
morse-code: Morseova abeceda. Način slanja slova i brojeva točkama i crtama, svjetlom ili zvukom.
rocket-parachute-flare: Raketa s padobranom. Raketa za pogibelj koja se diže najmanje 300 metara i izbacuje crvenu baklju što gori najmanje 40 sekundi.
hand-flare: Ručna baklja. Crvena baklja za pogibelj koja gori najmanje minutu i spašavateljima pokazuje vaš točan položaj.
iamsar: Međunarodni priručnik o zrakoplovnom i pomorskom traganju i spašavanju. Svezak III. drži se na brodu i služi brodovima koji pružaju ili trebaju pomoć.
rescue-coordination-centre: Središnjica za usklađivanje traganja i spašavanja. Obalni centar koji organizira i vodi akcije traganja i spašavanja u svojem području.
on-scene-coordinator: Koordinator na mjestu nesreće. Osoba, često zapovjednik broda, određena da usklađuje jedinice koje tragaju na mjestu pogibelji.
search-datum: Referentna točka traganja. Najvjerojatnija pozicija traženih osoba ili plovila, uz uračunato zanošenje. Na njoj se temelje obrasci traganja.
expanding-square-search: Traganje rastućim kvadratima. Jedan brod kreće iz referentne točke prema van kvadratnom spiralom sve duljih stranica.
sector-search: Sektorsko traganje. Pretraživanje malog područja po kracima koji poput žbica prolaze kroz referentnu točku, uz svaki okret od 120 stupnjeva udesno.
hi-line: Uže za navođenje. Lagano uže s utegom spušteno iz helikoptera, kojim posada navodi sajlu vitla. Nikad se ne smije privezati.
