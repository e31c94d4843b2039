export const LISTING_STYLES = `
.masthead{justify-content:space-between;min-height:64px;padding:4px max(16px,50% - 560px);border-top:4px solid var(--brand)}
.masthead a{flex:none;width:auto;min-height:44px;padding:0 20px;border-radius:22px}
.gallery{display:flex;gap:4px;overflow-x:auto;scroll-snap-type:x mandatory;scrollbar-width:thin}
.gallery .photo{flex:1 0 92%;width:92%;height:min(72vw,62vh);border-radius:0;scroll-snap-align:start}
main,.story{gap:28px}
main{padding-top:20px}
.asking{margin-top:8px;color:var(--action)}
.features{display:grid;grid-template-columns:repeat(auto-fit,minmax(min(100%,240px),1fr));column-gap:32px}
.features div{justify-content:space-between;padding:12px 0;border-bottom:1px solid var(--line)}
.features dd{font-weight:600;text-align:right}
.prices,.prices span{display:block}
@media (min-width:900px){
.masthead{min-height:80px;padding-inline:max(32px,50% - 560px)}
.masthead .logo{height:56px}
.gallery .photo{flex-basis:min(58%,93vh);width:min(58%,93vh)}
main{max-width:1184px;grid-template:auto 1fr/1fr 380px;gap:16px 64px;align-items:start;padding:40px 32px}
main h1{font-size:2.75rem;line-height:1.1;letter-spacing:-.8px}
.story{grid-row:span 2;gap:36px}
.story .prose{font-size:1.125rem;line-height:1.65}
main>.pinned{top:16px;bottom:auto}
}
`;
